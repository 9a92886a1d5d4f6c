import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { palette } from "../constants/palette";
import { framed } from "./framed";
import NavyTabBar from "./NavyTabBar";

const Stack = createNativeStackNavigator();
const Tabs = createBottomTabNavigator();

const NO_HEADER = { headerShown: false };

const DIALOG_OPTIONS = {
  presentation: "transparentModal",
  animation: "fade",
  contentStyle: { backgroundColor: palette.clear },
};

const stackScreens = (screenByName = {}, options) =>
  Object.entries(screenByName).map(([name, screen]) => (
    <Stack.Screen key={name} name={name} component={framed(screen)} options={options} />
  ));

function homeOf(tabs) {
  const screens = tabs.map(({ name, screen, ...options }) => (
    <Tabs.Screen key={name} name={name} component={framed(screen)} options={options} />
  ));
  return function Home() {
    return (
      <Tabs.Navigator screenOptions={NO_HEADER} tabBar={(bar) => <NavyTabBar {...bar} />}>
        {screens}
      </Tabs.Navigator>
    );
  };
}

/**
 * One navigator from several features' routes, each `{tabs, pages, dialogs}`. Pages and dialogs
 * are screens by name. A tab is `{name, screen, label, icon, count}`, where `label` is a
 * sentence's key and `count` picks the tab's number from the inbox.
 */
export function navigatorOf(...routeLists) {
  const tabs = routeLists.flatMap((routes) => routes.tabs ?? []);
  const screens = [
    ...stackScreens(tabs.length > 0 ? { Home: homeOf(tabs) } : {}),
    ...routeLists.flatMap((routes) => stackScreens(routes.pages)),
    ...routeLists.flatMap((routes) => stackScreens(routes.dialogs, DIALOG_OPTIONS)),
  ];
  return function Navigator() {
    return <Stack.Navigator screenOptions={NO_HEADER}>{screens}</Stack.Navigator>;
  };
}
