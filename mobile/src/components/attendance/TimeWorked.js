import { minutesBetween, monthOf } from "@oag/rules";

import { countedMonth } from "../../store/days";
import { useResource } from "../../store/reads";
import { formatMinutes } from "../../utils/format";
import { t } from "../../utils/text";
import DayHours from "../days/DayHours";
import Notice from "../ui/Notice";

/** What today comes to: its punches, unless a correction counts in their place. */
export default function TimeWorked({ day: { date, checkIn, checkOut } }) {
  const { data: month } = useResource(countedMonth, { month: monthOf(date) });
  const counted = month?.days.find((entry) => entry.date === date);
  if (counted?.corrected) return <DayHours day={counted} />;
  if (!checkOut) return null;
  const duration = formatMinutes(minutesBetween(Date.parse(checkIn.at), Date.parse(checkOut.at)));
  return <Notice look="success" text={t("today.worked", { duration })} />;
}
