import { useFlashListContext } from "@shopify/flash-list";
import { View } from "react-native";

/** A row can report its size after the list has dropped it, and FlashList then throws. */
export default function GuardedCell({ index, onLayout, ...cell }) {
  const list = useFlashListContext();
  const isListed = () => list.getRef()?.getLayout(index) !== undefined;
  return <View {...cell} onLayout={(event) => isListed() && onLayout(event)} />;
}
