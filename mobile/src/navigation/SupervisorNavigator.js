import SupervisorDashboardScreen from "../screens/supervisor/SupervisorDashboardScreen";
import UpdateDialog from "../screens/supervisor/UpdateDialog";
import HomeStack from "./HomeStack";

export default function SupervisorNavigator() {
  return (
    <HomeStack home={SupervisorDashboardScreen} dialogName="UpdateStatus" dialog={UpdateDialog} />
  );
}
