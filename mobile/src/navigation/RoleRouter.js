import { ROLE } from "@oag/rules";
import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { StyleSheet, View } from "react-native";

import { palette } from "../constants/palette";
import { holdBrowserBack } from "../device/browserBack";
import ChangePasswordScreen from "../screens/ChangePasswordScreen";
import SignInScreen from "../screens/SignInScreen";
import { useLanguageChoice } from "../store/language";
import { useSession } from "../store/session";
import { attendanceRoutes } from "./attendanceRoutes";
import { complaintRoutes } from "./complaintRoutes";
import { dayRoutes } from "./dayRoutes";
import { navigatorOf } from "./navigatorOf";

// In the order of their tabs.
const FEATURES = [attendanceRoutes, complaintRoutes, dayRoutes];

const ACCOUNT_ROUTES = { pages: { ChangePassword: ChangePasswordScreen } };

const NAVIGATOR_BY_ROLE = Object.fromEntries(
  Object.values(ROLE).map((role) => [
    role,
    navigatorOf(...FEATURES.map((routes) => routes[role] ?? {}), ACCOUNT_ROUTES),
  ]),
);

const SignedOutNavigator = navigatorOf({ pages: { SignIn: SignInScreen } });

const NAVIGATION_THEME = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: palette.screen, primary: palette.navy },
};

const KEEP_PAGE_TITLE = { enabled: false };

function RoleScreens({ role }) {
  const Navigator = NAVIGATOR_BY_ROLE[role] ?? SignedOutNavigator;
  const navigation = useNavigationContainerRef();
  const [canGoBack, setCanGoBack] = useState(false);

  useEffect(
    () => (canGoBack ? holdBrowserBack(() => navigation.goBack()) : undefined),
    [canGoBack, navigation],
  );

  return (
    <NavigationContainer
      ref={navigation}
      theme={NAVIGATION_THEME}
      documentTitle={KEEP_PAGE_TITLE}
      onStateChange={() => setCanGoBack(navigation.canGoBack())}
    >
      <Navigator />
    </NavigationContainer>
  );
}

export default function RoleRouter() {
  const restoring = useSession((state) => state.restoring);
  const awaitingLanguage = useLanguageChoice((state) => state.starting);
  const userId = useSession((state) => state.user?.id);
  const role = useSession((state) => state.user?.role);

  return (
    <>
      <StatusBar style={role ? "dark" : "light"} />
      {restoring || awaitingLanguage ? (
        <View style={styles.splash} />
      ) : (
        // The key gives each person fresh screens, with nothing typed by the last.
        <RoleScreens key={`${userId} ${role}`} role={role} />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  splash: { backgroundColor: palette.navy, flex: 1 },
});
