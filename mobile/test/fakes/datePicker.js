import { View } from "react-native";

export default function DatePicker(props) {
  return <View testID="date-picker" {...props} />;
}
