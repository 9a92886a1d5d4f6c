import { DAY_MS, ROLE, STATUS } from "#rules";
import { insertComplaint } from "../../server/complaints/records.js";
import { newId } from "../../server/db/ids.js";
import { NOON_ZONE } from "../../server/testing/noonZone.js";
import { addPerson, setSite } from "../../server/testing/people.js";

/** Writes one pending complaint for each age, in milliseconds: the API cannot file in the past. */
export function backdateComplaints(db, operator, ages) {
  const now = Date.now();
  return db.write(async (tx) => {
    for (const [index, age] of ages.entries()) {
      await insertComplaint(tx, {
        ...{ id: newId(), operatorId: operator.id, supervisorId: operator.supervisorId },
        ...{ type: "OTHER", description: `Backdated complaint ${index + 1}.`, aboutDate: null },
        ...{ status: STATUS.PENDING, confidential: 0, escalated: 0, timeZone: NOON_ZONE },
        ...{ createdAt: now - age, updatedAt: now - age, dueAt: now - age + 7 * DAY_MS },
        ...{ resolvedAt: null, operatorNewsAt: null, supervisorNewsAt: null },
      });
    }
  });
}

export async function addOfficer(db, site) {
  const officer = await addPerson(db, { site, role: ROLE.SUPERVISOR, name: "Test Officer" });
  await setSite(db, { name: site, officer });
  return officer;
}

export const checkbox = (phone, name) => phone.page.getByRole("checkbox", { name });

export async function reply(phone, text) {
  await phone.tap("Reply");
  await phone.fill({ "Your reply": text });
  await phone.tap("Send");
  await phone.see("Reply sent");
}
