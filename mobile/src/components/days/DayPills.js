import { DAY_NOTE_LOOK, FLAG_LOOK, MARK_LOOK } from "../../constants/dayLooks";
import { formatMinutes } from "../../utils/format";
import { t } from "../../utils/text";
import EnumPill from "../ui/EnumPill";
import Pill from "../ui/Pill";
import PillRow from "./PillRow";

/** A day's mark and all that stands out about it. `lead` takes the mark's place. */
export default function DayPills({ day, lead }) {
  const { mark, lateMinutes, overtimeMinutes, flags = [], corrected, pendingCorrection } = day;
  const timed = (key, minutes) => t(key, { time: formatMinutes(minutes) });
  return (
    <PillRow>
      {lead ?? (mark && <EnumPill prefix="mark" value={mark} looks={MARK_LOOK} />)}
      {lateMinutes > 0 && <Pill label={timed("day.late", lateMinutes)} {...DAY_NOTE_LOOK.late} />}
      {overtimeMinutes > 0 && (
        <Pill label={timed("day.overtime", overtimeMinutes)} {...DAY_NOTE_LOOK.overtime} />
      )}
      {flags.map((flag) => (
        <EnumPill key={flag} prefix="flag" value={flag} looks={FLAG_LOOK} />
      ))}
      {corrected && <Pill label={t("day.corrected")} {...DAY_NOTE_LOOK.corrected} />}
      {pendingCorrection && <Pill label={t("day.pending")} {...DAY_NOTE_LOOK.pending} />}
    </PillRow>
  );
}
