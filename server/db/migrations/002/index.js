import { upgradeAttendance } from "./attendance.js";
import { upgradeComplaints } from "./complaints.js";
import { addCorrections } from "./corrections.js";
import { addLogs } from "./logs.js";
import { upgradePeople } from "./people.js";
import { upgradeSessions } from "./sessions.js";
import { addWriteProbe } from "./writeProbe.js";

// Attendance and complaints come before people, whose site and department they still read.
export const FORMAT_2_STEPS = {
  logs: addLogs,
  sessions: upgradeSessions,
  attendance: upgradeAttendance,
  corrections: addCorrections,
  complaints: upgradeComplaints,
  people: upgradePeople,
  "health check": addWriteProbe,
};
