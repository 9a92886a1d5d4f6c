import { ROLE } from "@oag/rules";

import CorrectionDialog from "../screens/CorrectionDialog";
import DayScreen from "../screens/DayScreen";
import MonthScreen from "../screens/MonthScreen";
import MyRequestsScreen from "../screens/operator/MyRequestsScreen";
import RequestDialog from "../screens/RequestDialog";
import RequestsScreen from "../screens/supervisor/RequestsScreen";
import TeamScreen from "../screens/supervisor/TeamScreen";

const pages = { Month: MonthScreen, Day: DayScreen };
const dialogs = { Correction: CorrectionDialog, Request: RequestDialog };

export const dayRoutes = {
  [ROLE.OPERATOR]: { pages: { ...pages, MyRequests: MyRequestsScreen }, dialogs },
  [ROLE.SUPERVISOR]: {
    tabs: [
      { name: "Team", label: "tab.team", icon: "people", screen: TeamScreen },
      {
        name: "Requests",
        label: "tab.requests",
        icon: "file-tray-full",
        screen: RequestsScreen,
        count: (inbox) => inbox.pendingCorrections,
      },
    ],
    pages,
    dialogs,
  },
};
