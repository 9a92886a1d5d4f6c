import { signed, submitted } from "../api";

export const getToday = signed("getToday", "today");
export const postPunch = submitted("postPunch", "punch", "punch", (backend, user, { date }) =>
  backend.dayOn(user, date),
);
