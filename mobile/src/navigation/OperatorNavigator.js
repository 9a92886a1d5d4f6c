import CaptureDialog from "../screens/operator/CaptureDialog";
import HomeStack from "./HomeStack";
import OperatorTabs from "./OperatorTabs";

export default function OperatorNavigator() {
  return <HomeStack home={OperatorTabs} dialogName="Capture" dialog={CaptureDialog} />;
}
