import { tones } from "./palette";

export const COMPLAINT_STATUS_LOOK = {
  PENDING: { tone: tones.orange, icon: "alert-circle" },
  WAITING_MGMT: { tone: tones.violet, icon: "hourglass" },
  ACKNOWLEDGED: { tone: tones.teal, icon: "eye" },
  IN_PROGRESS: { tone: tones.blue, icon: "sync" },
  RESOLVED: { tone: tones.green, icon: "checkmark-circle" },
};

/** The events of a timeline. A status change has its status's look. */
export const EVENT_LOOK = {
  filing: { tone: tones.slate, icon: "document-text" },
  note: { tone: tones.blue, icon: "chatbubble" },
  handOver: { tone: tones.violet, icon: "swap-horizontal" },
};

export const FLAG_LOOK = {
  unread: { tone: tones.blue, icon: "ellipse" },
  overdue: { tone: tones.red, icon: "alarm" },
  due: { tone: tones.slate, icon: "time-outline" },
  recipient: { tone: tones.slate, icon: "person" },
  confidential: { tone: tones.violet, icon: "lock-closed" },
  escalated: { tone: tones.violet, icon: "arrow-up-circle" },
};
