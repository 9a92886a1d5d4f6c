import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";

import MyComplaintsScreen from "../screens/operator/MyComplaintsScreen";
import NewComplaintScreen from "../screens/operator/NewComplaintScreen";
import WorkdayScreen from "../screens/operator/WorkdayScreen";
import { focusedOnlyLayout } from "./FocusedOnly";
import NavyTabBar from "./NavyTabBar";

const Tabs = createBottomTabNavigator();

export default function OperatorTabs() {
  return (
    <Tabs.Navigator
      screenOptions={{ headerShown: false }}
      screenLayout={focusedOnlyLayout}
      tabBar={(bar) => <NavyTabBar {...bar} />}
    >
      <Tabs.Screen name="Attendance" component={WorkdayScreen} options={{ icon: "time" }} />
      <Tabs.Screen
        name="New Complaint"
        component={NewComplaintScreen}
        options={{ icon: "add-circle" }}
      />
      <Tabs.Screen
        name="My Complaints"
        component={MyComplaintsScreen}
        options={{ icon: "chatbubbles" }}
      />
    </Tabs.Navigator>
  );
}
