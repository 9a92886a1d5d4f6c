// Shifts as offices write them: "8:00 - 17:00", "10pm to 6am", "0600-1400", "Night (22:00-06:00)".
import { shiftProblem } from "#rules";
import { NONE } from "../../people/details.js";

const TIME = String.raw`(\d\d?)(?:[:.h]?(\d\d)(?::00)?)? ?(?:([ap])\.?m?\.?|h|hrs?\.?|hours)?`;
const TIMES = String.raw`${TIME} ?(?:[-–—−~]|to|till|until) ?${TIME}`;
// A name may stand before or after the times, set apart by brackets or a colon.
const NAME = String.raw`[a-z][a-z\d .-]*`;
const SHIFT = new RegExp(
  `^(?:${NAME}(?:\\(|: )|[a-z][a-z .-]*[ :])?${TIMES}\\)?(?: ?\\(${NAME}\\))?$`,
);

const clockTime = (hour, minutes = "00") => `${String(hour % 24).padStart(2, "0")}:${minutes}`;

/** Whether the hour could not come from a twelve-hour clock, which has no 0, 13 or 08. */
const showsFullDay = ({ hour, half }) => !half && (hour.startsWith("0") || Number(hour) > 12);

function readingsOf({ hour, minutes, half }, isFullDay) {
  const number = Number(hour);
  if (number > 24 || (half && (number > 12 || number === 0))) return [];
  if (isFullDay && !half) return [clockTime(number, minutes)];
  const halves = half ? [half] : ["a", "p"];
  return halves.map((one) => clockTime((number % 12) + (one === "p" ? 12 : 0), minutes));
}

// As `oag` itself writes one, such as 10:00-12:00.
const isOwnForm = (text) => /^\d\d:\d\d-\d\d:\d\d$/.test(text);

/** Every shift that the text could be: "9-5" is a day's or a night's. */
export function readShift(text) {
  if (/^(none|nil|no shift)$/.test(text)) return [NONE];
  const match = SHIFT.exec(text);
  if (!match) return [];
  const times = [1, 4].map((at) => ({
    hour: match[at],
    minutes: match[at + 1],
    half: match[at + 2],
  }));
  const isFullDay = times.some(showsFullDay) || isOwnForm(text);
  const [starts, ends] = times.map((time) => readingsOf(time, isFullDay));
  const shifts = starts.flatMap((start) => ends.map((end) => `${start}-${end}`));
  const possible = shifts.filter((shift) => !shiftProblem(shift));
  // One of a wrong length is passed on, to be refused for that.
  return possible.length > 0 ? possible : shifts.slice(0, 1);
}
