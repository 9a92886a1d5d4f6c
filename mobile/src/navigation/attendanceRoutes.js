import { ROLE } from "@oag/rules";

import CaptureDialog from "../screens/operator/CaptureDialog";
import StartingOrLeavingDialog from "../screens/operator/StartingOrLeavingDialog";
import WorkdayScreen from "../screens/operator/WorkdayScreen";

export const attendanceRoutes = {
  [ROLE.OPERATOR]: {
    tabs: [{ name: "Attendance", label: "tab.attendance", icon: "time", screen: WorkdayScreen }],
    dialogs: { Capture: CaptureDialog, StartingOrLeaving: StartingOrLeavingDialog },
  },
};
