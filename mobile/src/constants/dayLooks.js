import { tones } from "./palette";

// The shapes differ too, since the calendar shows them small and without words.
export const MARK_LOOK = {
  PRESENT: { tone: tones.green, icon: "checkmark-circle" },
  AT_WORK: { tone: tones.blue, icon: "sync" },
  UNSETTLED: { tone: tones.orange, icon: "warning" },
  HOLIDAY: { tone: tones.teal, icon: "sunny" },
  OFF: { tone: tones.slate, icon: "home" },
  LEAVE: { tone: tones.violet, icon: "airplane" },
  EXPECTED: { tone: tones.slate, icon: "time" },
  NO_RECORD: { tone: tones.slate, icon: "remove" },
  ABSENT: { tone: tones.red, icon: "close" },
};

export const TEAM_GROUP_LOOK = {
  MISSING: MARK_LOOK.ABSENT,
  UNSETTLED: MARK_LOOK.UNSETTLED,
  DUE: MARK_LOOK.EXPECTED,
  AT_WORK: MARK_LOOK.AT_WORK,
  DONE: MARK_LOOK.PRESENT,
  AWAY: MARK_LOOK.LEAVE,
};

export const FLAG_LOOK = {
  OUTSIDE_SITE: { tone: tones.red, icon: "location" },
  MOCKED: { tone: tones.red, icon: "warning" },
};

export const PLACE_LOOK = {
  INSIDE: { tone: tones.green, icon: "location" },
  OUTSIDE: FLAG_LOOK.OUTSIDE_SITE,
  UNCERTAIN: { tone: tones.slate, icon: "location" },
};

export const DAY_NOTE_LOOK = {
  late: { tone: tones.orange, icon: "alarm" },
  overtime: { tone: tones.teal, icon: "trending-up" },
  corrected: { tone: tones.violet, icon: "create" },
  pending: { tone: tones.orange, icon: "hourglass" },
};

export const CORRECTION_KIND_LOOK = {
  WORKED: { tone: tones.blue, icon: "time" },
  NOT_WORKED: { tone: tones.red, icon: "ban" },
  LEAVE: MARK_LOOK.LEAVE,
};

export const CORRECTION_STATUS_LOOK = {
  PENDING: DAY_NOTE_LOOK.pending,
  APPROVED: { tone: tones.green, icon: "checkmark-circle" },
  DECLINED: { tone: tones.red, icon: "close-circle" },
  WITHDRAWN: { tone: tones.slate, icon: "arrow-undo" },
  REVOKED: { tone: tones.red, icon: "arrow-undo" },
};
