// Weekly offs as people write them: "Sun", "Sundays", "Sat & Sun", "Fri to Sun", "none".
import { WEEKDAYS } from "#rules";

const NAMES = ["monday", "tuesday", "wednesday", "thursday", "friday", "saturday", "sunday"];

const NO_DAYS = /^(none|nil|no( weekly)? off)$/;
const BETWEEN_DAYS = /\band\b|[\s,;/&+|.]+/;
const RANGE = /^([a-z]+) ?([-–—]|to|through) ?([a-z]+)$/;

// One letter could be either of two days.
function indexOfDay(word) {
  const fits = (name) => name.startsWith(word) || `${name}s` === word;
  return word.length < 2 ? -1 : NAMES.findIndex(fits);
}

function readRange([, firstWord, link, lastWord]) {
  const [first, last] = [firstWord, lastWord].map(indexOfDay);
  const count = ((last - first + 7) % 7) + 1;
  // "Fri-Sun" may mean two days or three.
  if (first < 0 || last < 0 || (link.length === 1 && count !== 2)) return [-1];
  return Array.from({ length: count }, (_, step) => (first + step) % 7);
}

/** The days as they are stored, such as "Sat,Sun", or "" for none. Null if they cannot be told. */
export function readWeekdays(text) {
  const words = text.trim().toLowerCase().replace(/\s+/g, " ");
  if (NO_DAYS.test(words)) return "";
  const range = RANGE.exec(words);
  const days = range ? readRange(range) : words.split(BETWEEN_DAYS).filter(Boolean).map(indexOfDay);
  if (days.length === 0 || days.includes(-1)) return null;
  return WEEKDAYS.filter((_, index) => days.includes(index)).join();
}
