import { CORRECTION_STATUS } from "@oag/rules";
import { useNavigation } from "@react-navigation/native";

import { CORRECTION_STATUS_LOOK } from "../../constants/dayLooks";
import { formatShortDay } from "../../utils/format";
import { t } from "../../utils/text";
import LinkRow from "../ui/LinkRow";
import { remarkOn } from "./CorrectionHistory";
import { useRequestNews } from "./useRequestNews";

const REFUSALS = [CORRECTION_STATUS.DECLINED, CORRECTION_STATUS.REVOKED];

/** The operator's latest request that was turned down, until its day has a newer one. */
export default function RefusedRequest({ today }) {
  const { navigate } = useNavigation();
  const { news } = useRequestNews(today);
  const isReplaced = ({ date, createdAt }) =>
    news.some((other) => other.date === date && other.createdAt > createdAt);
  const correction = news.find((each) => REFUSALS.includes(each.status) && !isReplaced(each));
  if (!correction) return null;

  const { date, status } = correction;
  return (
    <LinkRow
      icon={CORRECTION_STATUS_LOOK[status].icon}
      label={[formatShortDay(date), t(`request.done.${status}`)].join(" · ")}
      detail={remarkOn(correction)}
      onPress={() => navigate("Request", { correction })}
    />
  );
}
