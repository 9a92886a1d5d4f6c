import {
  DAY_STATE,
  dayOf,
  ERROR,
  PUNCH,
  punchProblems,
  punchRefusal,
  ROLE,
  shiftDay,
} from "@oag/rules";
import { parseISO } from "date-fns/parseISO";

import { check, refusal, requireRole } from "./refusals";

const instantOn = (day, time) => parseISO(`${day}T${time}`).toISOString();

export function attendancePart({ newId, now }) {
  const days = new Map();
  const closedAt = new Map();
  const photos = [];

  function today(user) {
    requireRole(user, ROLE.OPERATOR);
    const date = dayOf(new Date());
    const id = `${user.id}_${date}`;
    const yesterday = shiftDay(date, -1);
    const missed = days.get(`${user.id}_${yesterday}`)?.state === DAY_STATE.IN_PROGRESS;
    const closesAt = instantOn(date, "23:59");
    const closed = closedAt.get(`${user.site} ${date}`) ?? (now() >= closesAt ? closesAt : null);
    return {
      ...{ id, userId: user.id, date, state: DAY_STATE.NOT_STARTED, checkIn: null, checkOut: null },
      ...days.get(id),
      ...(closed && { state: DAY_STATE.CLOSED }),
      closedAt: closed,
      closesAt,
      nextDayAt: instantOn(shiftDay(date, 1), "00:00"),
      missedCheckOut: missed ? yesterday : null,
    };
  }

  return {
    photos,
    today,
    closeDay: ({ site }) => closedAt.set(`${site} ${dayOf(new Date())}`, now()),

    punch(user, kind, { photo, ...place }) {
      const day = today(user);
      check(punchProblems({ photo, ...place }));
      const text = punchRefusal(kind, day.state);
      if (text) throw refusal(ERROR.WRONG_STATE, { text, day });
      photos.push(photo);
      const punch = { ...place, at: now(), photoRef: newId() };
      days.set(day.id, { ...days.get(day.id), state: PUNCH[kind].to, [kind]: punch });
      return today(user);
    },
  };
}
