// Walks through every screen and dialog state, for the accessibility check and the screenshots.
import { tourAccount } from "./tours/account.js";
import { tourAttendance } from "./tours/attendance.js";
import { tourComplaints } from "./tours/complaints.js";
import { tourDays } from "./tours/days.js";

/** Each starts and ends at Login, with people of its own. */
export const TOURS = { tourAccount, tourAttendance, tourComplaints, tourDays };

/** Calls `look(name)` in each state. */
export async function tour(app, phone, look, tours = Object.values(TOURS)) {
  const visit = (name, landmark) => phone.see(landmark).then(() => look(name));
  for (const walk of tours) await walk(app, phone, visit);
}
