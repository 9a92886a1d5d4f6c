import { ROLE } from "@oag/rules";

import ChooseMonthDialog from "../screens/ChooseMonthDialog";
import ComplaintDetailScreen from "../screens/ComplaintDetailScreen";
import EscalateDialog from "../screens/operator/EscalateDialog";
import MyComplaintsScreen from "../screens/operator/MyComplaintsScreen";
import NewComplaintScreen from "../screens/operator/NewComplaintScreen";
import ReplyDialog from "../screens/ReplyDialog";
import SupervisorDashboardScreen from "../screens/supervisor/SupervisorDashboardScreen";
import UpdateDialog from "../screens/supervisor/UpdateDialog";

const pages = { ComplaintDetail: ComplaintDetailScreen };

const dialogs = { Reply: ReplyDialog, ChooseMonth: ChooseMonthDialog };

const listTab = { icon: "chatbubbles", count: (inbox) => inbox.unreadComplaints };

export const complaintRoutes = {
  [ROLE.OPERATOR]: {
    tabs: [
      {
        name: "NewComplaint",
        label: "tab.newComplaint",
        icon: "add-circle",
        screen: NewComplaintScreen,
      },
      { name: "MyComplaints", label: "tab.myComplaints", screen: MyComplaintsScreen, ...listTab },
    ],
    pages,
    dialogs: { ...dialogs, Escalate: EscalateDialog },
  },
  [ROLE.SUPERVISOR]: {
    tabs: [
      { name: "Dashboard", label: "tab.dashboard", screen: SupervisorDashboardScreen, ...listTab },
    ],
    pages,
    dialogs: { ...dialogs, UpdateStatus: UpdateDialog },
  },
};
