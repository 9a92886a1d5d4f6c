import { upgradeAttendance } from "./attendance.js";
import { upgradeComplaints } from "./complaints.js";
import { addCorrections } from "./corrections.js";
import { addLogs } from "./logs.js";
import { upgradePeople } from "./people.js";
import { upgradeSessions } from "./sessions.js";

// Attendance and complaints come before people, whose site and department they still read.
const STEPS = [
  addLogs,
  upgradeSessions,
  upgradeAttendance,
  addCorrections,
  upgradeComplaints,
  upgradePeople,
];

export async function upgradeToFormat2(tx, dialect) {
  for (const step of STEPS) await step(tx, dialect);
}
