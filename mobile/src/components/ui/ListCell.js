import { useFlashListContext } from "@shopify/flash-list";
import { View } from "react-native";

/** FlashList throws, outside any error boundary, on the late layout of a row that it has dropped. */
export default function ListCell({ index, onLayout, ...view }) {
  const list = useFlashListContext();
  const layOut = (event) => list.getRef()?.getLayout(index) && onLayout(event);
  return <View {...view} onLayout={layOut} />;
}
