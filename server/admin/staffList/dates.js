// Dates as offices write them. Each reader of a cell returns every value that it could stand for.
import { isDay } from "#rules";

const MONTH_WORDS =
  `january february march april may june july august september october november december`.split(
    " ",
  );

// A time with a zone could belong to another date, unless it is only a program's way to write one.
const TIME = /[t ]+(00:00(:00(\.0+)?)?z|\d\d?:\d\d(:\d\d(\.\d+)?)?( ?[ap]m)?)$/;
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*\W+/;
const ORDINAL = /(?<=\d)(st|nd|rd|th)\b/;

const YEARS_AHEAD = 10;

function fullYear(digits) {
  if (digits.length !== 2) return digits;
  const year = 2000 + Number(digits);
  return year > new Date().getFullYear() + YEARS_AHEAD ? year - 100 : year;
}

function monthNumber(text) {
  if (/^\d+$/.test(text)) return text;
  return text.length < 3 ? 0 : MONTH_WORDS.findIndex((name) => name.startsWith(text)) + 1;
}

const twoDigits = (number) => String(number).padStart(2, "0");

function dayFrom(year, month, day) {
  const date = `${fullYear(year)}-${twoDigits(monthNumber(month))}-${twoDigits(day)}`;
  return isDay(date) ? date : null;
}

function partsOf(text) {
  const date = text.replace(TIME, "").replace(WEEKDAY, "").replace(ORDINAL, "");
  return /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/\d+|[a-z]+/g) ?? [];
}

/** The date that the text is in each order; null where it is none. */
function readingsOf(text) {
  const parts = partsOf(text);
  if (parts.length !== 3) return { dayFirst: null, monthFirst: null };
  const [first, second, third] = parts;
  const readings = {
    dayFirst: dayFrom(third, second, first),
    monthFirst: dayFrom(third, first, second),
  };
  if (first.length !== 4 && parts.every((part) => /^\d+$/.test(part))) return readings;
  // With the year first or the month in words, the order is not in doubt.
  const date = /^\d{4}$/.test(first)
    ? dayFrom(first, second, third)
    : (readings.dayFirst ?? readings.monthFirst);
  return { dayFirst: date, monthFirst: date };
}

/**
 * A reader for the dates of one column. Where its `texts` show their order, as 25/03/2027 does, and
 * none shows the other, that `order` settles 04/03/2027 too.
 */
export function dateReaderFor(texts) {
  const readings = texts.map(readingsOf);
  const shown = (order, other) => readings.some((reading) => reading[order] && !reading[other]);
  const [dayFirst, monthFirst] = [shown("dayFirst", "monthFirst"), shown("monthFirst", "dayFirst")];
  const order = dayFirst === monthFirst ? null : dayFirst ? "dayFirst" : "monthFirst";
  function read(text) {
    const reading = readingsOf(text);
    return [...new Set(order ? [reading[order]] : Object.values(reading))].filter(Boolean);
  }
  return { read, order };
}
