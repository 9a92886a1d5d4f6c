import { palette, tones } from "./palette";

const UNKNOWN_LOOK = { tone: tones.slate, icon: "help-circle" };

/** A value that a newer server has added gets a neutral look. */
export const lookOf = (looks, value) => (Object.hasOwn(looks, value) ? looks[value] : UNKNOWN_LOOK);

export const DAY_STATE_LOOK = {
  NOT_STARTED: { tone: tones.orange, icon: "ellipse-outline" },
  IN_PROGRESS: { tone: tones.blue, icon: "sync" },
  COMPLETED: { tone: tones.green, icon: "checkmark-circle" },
  CLOSED: { tone: tones.slate, icon: "lock-closed" },
};

export const PUNCH_LOOK = {
  checkIn: { icon: "log-in-outline", color: tones.green.color, button: "primary" },
  checkOut: { icon: "log-out-outline", color: palette.checkOut, button: "danger" },
};

export const STEP_LOOK = {
  waiting: { tone: tones.slate, icon: "time" },
  done: { tone: tones.green, icon: "checkmark-circle" },
  rough: { tone: tones.orange, icon: "warning" },
  kept: { tone: tones.orange, icon: "arrow-undo" },
  failed: { tone: tones.red, icon: "close-circle" },
};

export const NOTICE_LOOK = {
  error: { tone: tones.red, icon: "alert-circle" },
  warning: { tone: tones.orange, icon: "warning" },
  success: { tone: tones.green, icon: "checkmark-circle" },
  info: { tone: tones.blue, icon: "information-circle" },
  offline: { tone: tones.slate, icon: "cloud-offline" },
  locked: { tone: tones.slate, icon: "lock-closed" },
};
