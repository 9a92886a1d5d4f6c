import { CORRECTION_STATUS } from "@oag/rules";
import { View } from "react-native";

import { CORRECTION_STATUS_LOOK } from "../../constants/dayLooks";
import { lookOf } from "../../constants/statusLooks";
import { labelOf, t } from "../../utils/text";
import HistoryEntry from "../complaints/HistoryEntry";

const nameIn = ({ byName }) => byName ?? t("request.administrator");

/** The remark on a correction's latest step, with who made it; null if it has none. */
export function remarkOn({ history }) {
  const latest = history.at(-1);
  return latest.remark && t("request.remarkBy", { name: nameIn(latest), remark: latest.remark });
}

function titleOf({ status, afterPunch }) {
  if (afterPunch) return t("request.undoneByPunch");
  return status === CORRECTION_STATUS.PENDING
    ? t("request.asked")
    : labelOf("correctionStatus", status);
}

/** Who did what to a correction, when, and with what remark. */
export default function CorrectionHistory({ history }) {
  return (
    <View role="list">
      {history.map((step, index) => (
        <HistoryEntry
          key={index}
          title={titleOf(step)}
          {...lookOf(CORRECTION_STATUS_LOOK, step.status)}
          by={nameIn(step)}
          at={step.at}
          remark={step.remark}
          leadsOn={index < history.length - 1}
        />
      ))}
    </View>
  );
}
