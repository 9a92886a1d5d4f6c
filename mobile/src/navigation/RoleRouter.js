import { ROLE } from "@oag/rules";
import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";

import { palette } from "../constants/palette";
import { useSession } from "../store/session";
import OperatorNavigator from "./OperatorNavigator";
import SignedOutNavigator from "./SignedOutNavigator";
import SupervisorNavigator from "./SupervisorNavigator";

const NAVIGATOR_BY_ROLE = {
  [ROLE.OPERATOR]: OperatorNavigator,
  [ROLE.SUPERVISOR]: SupervisorNavigator,
};

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.screen, primary: palette.navy },
};

const KEEP_PAGE_TITLE = { enabled: false };

export default function RoleRouter() {
  const restoring = useSession((state) => state.restoring);
  const userId = useSession((state) => state.user?.id);
  const role = useSession((state) => state.user?.role);
  const Navigator = NAVIGATOR_BY_ROLE[role] ?? SignedOutNavigator;

  return (
    <>
      <StatusBar style={role ? "dark" : "light"} />
      {restoring ? (
        <View style={styles.splash} />
      ) : (
        // The key gives each person fresh screens, with nothing typed by the last.
        <NavigationContainer
          key={`${userId} ${role}`}
          theme={NAVIGATION_THEME}
          documentTitle={KEEP_PAGE_TITLE}
        >
          <Navigator />
        </NavigationContainer>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  splash: { backgroundColor: palette.navy, flex: 1 },
});
