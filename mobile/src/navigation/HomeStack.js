import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { palette } from "../constants/palette";
import ChangePasswordScreen from "../screens/ChangePasswordScreen";
import ComplaintDetailScreen from "../screens/ComplaintDetailScreen";
import { focusedOnlyLayout } from "./FocusedOnly";

const Stack = createNativeStackNavigator();

const DIALOG_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: palette.clear },
};

/** A role's home and its one dialog, with the screens that both roles use. */
export default function HomeStack({ home, dialogName, dialog }) {
  return (
    <Stack.Navigator screenOptions={{ headerShown: false }} screenLayout={focusedOnlyLayout}>
      <Stack.Screen name="Home" component={home} />
      <Stack.Screen name="ComplaintDetail" component={ComplaintDetailScreen} />
      <Stack.Screen name="ChangePassword" component={ChangePasswordScreen} />
      <Stack.Screen name={dialogName} component={dialog} options={DIALOG_OPTIONS} />
    </Stack.Navigator>
  );
}
