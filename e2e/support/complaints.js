import { STATUS } from "#rules";
import { newId } from "../../server/db/ids.js";

const ROWS_AT_ONCE = 1000;

/** Writes one pending complaint for each age, in milliseconds: the API cannot file in the past. */
export function backdateComplaints(db, operator, ages) {
  const rows = ages.map((age, index) => ({
    id: newId(),
    operatorId: operator.id,
    supervisorId: operator.supervisorId,
    type: "OTHER",
    description: `Backdated complaint ${index + 1}.`,
    status: STATUS.PENDING,
    createdAt: Date.now() - age,
    updatedAt: Date.now() - age,
  }));
  return db.write(async (tx) => {
    while (rows.length > 0) {
      await tx.insertInto("complaints").values(rows.splice(0, ROWS_AT_ONCE)).execute();
    }
  });
}
