// A site on the phone's clock, with no shifts. Tests of the rest of the workday use the real server.
import {
  DAY_STATE,
  dayOf,
  ERROR,
  message,
  PUNCH,
  punchProblems,
  placeOf,
  punchRefusal,
  ROLE,
  shiftDay,
} from "@oag/rules";
import { parseISO } from "date-fns/parseISO";

import { onPhoneClock } from "../../../src/utils/format";
import { check, refusal, requireRole } from "./refusals";

const instantOn = (day, time) => parseISO(`${day}T${time}`).toISOString();

export function attendancePart({ newId, now }) {
  const days = new Map();
  const closedAt = new Map();
  const photos = [];

  function dayOn(user, date) {
    requireRole(user, ROLE.OPERATOR);
    const id = `${user.id}_${date}`;
    const yesterday = shiftDay(date, -1);
    const before = days.get(`${user.id}_${yesterday}`);
    const missed = before?.state === DAY_STATE.IN_PROGRESS ? before.checkIn : null;
    const closesAt = instantOn(date, "23:59");
    const closed = closedAt.get(`${user.site} ${date}`) ?? (now() >= closesAt ? closesAt : null);
    return {
      ...{ id, userId: user.id, date, state: DAY_STATE.NOT_STARTED, checkIn: null, checkOut: null },
      ...days.get(id),
      ...(closed && { state: DAY_STATE.CLOSED }),
      ...{ closedAt: closed, closesAt, localClosesAt: `${date}T23:59` },
      ...{ now: now(), localNow: onPhoneClock(now()), timeZone: "Test/Site" },
      nextDayAt: instantOn(shiftDay(date, 1), "00:00"),
      missedCheckOut: missed && yesterday,
      missedCheckIn: missed && { at: missed.at, localAt: missed.localAt },
      shift: null,
      boundary: user.boundary ?? null,
    };
  }

  const today = (user) => dayOn(user, dayOf(new Date()));

  return {
    photos,
    today,
    dayOn,
    closeDay: ({ site }) => closedAt.set(`${site} ${dayOf(new Date())}`, now()),

    punch(user, kind, { photo, date, ...place }) {
      const day = today(user);
      check(punchProblems({ photo, ...place }));
      const askedDay = date && date !== day.date && dayOn(user, date);
      if (askedDay)
        throw refusal(ERROR.WRONG_STATE, { text: message("punch.dayOver"), day, askedDay });
      const text = punchRefusal(kind, day.state);
      if (text) throw refusal(ERROR.WRONG_STATE, { text, day });
      photos.push(photo);
      const punch = {
        ...place,
        at: now(),
        localAt: day.localNow,
        photoRef: newId(),
        ...placeOf(place, day.boundary),
      };
      days.set(day.id, { ...days.get(day.id), state: PUNCH[kind].to, [kind]: punch });
      return today(user);
    },
  };
}
