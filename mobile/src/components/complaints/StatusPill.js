import { STATUS_LABEL } from "@oag/rules";

import { COMPLAINT_STATUS_LOOK } from "../../constants/statusLooks";
import Pill from "../ui/Pill";

export default function StatusPill({ status }) {
  return <Pill label={STATUS_LABEL[status]} {...COMPLAINT_STATUS_LOOK[status]} />;
}
