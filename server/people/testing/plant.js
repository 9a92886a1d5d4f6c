// A running server with a few people, and the changes that `oag` makes, without its process.
import assert from "node:assert/strict";
import { findAccount } from "../../auth/accounts.js";
import { PlainError } from "../../errors.js";
import { accepted } from "../../testing/client.js";
import { freezeClock, rowsOf, startServer } from "../../testing/server.js";
import { saveChanges } from "../changes.js";
import { makeCredentials } from "../credentials.js";
import { planChanges } from "../plan.js";

export const DETAILS = {
  name: "Test Operator",
  role: "operator",
  department: "Crane",
  site: "Plant",
};

const TABLES = [
  "users",
  "postings",
  "spells",
  "sites",
  "holidays",
  "complaints",
  "sessions",
  "changeLog",
];

export const asRows = (...rows) => rows.map((row, index) => ({ ...row, line: index + 2 }));

export const asList = (...rows) => asRows(...rows.map((row) => ({ ...DETAILS, ...row })));

async function enrol(db, command, requests, chosen) {
  const credentials = await makeCredentials(await planChanges(db.read, requests), { chosen });
  return { ...(await saveChanges(db, command, requests, credentials)), credentials };
}

export const importList = (db, requests) => enrol(db, "user import", requests);

/** Returns their `id`, `employeeCode` and `password`: random unless one is given. */
export async function addPerson(db, { password: chosen, ...details }) {
  const plan = await enrol(db, "user add", [{ ...details, mustExist: false }], chosen);
  const [{ id, employeeCode, codeKey }] = plan.added;
  return { id, employeeCode, password: plan.credentials.get(codeKey).password };
}

/** Supervisors S1 and S2, and the operator E1 under S1, at noon on Monday 2 March 2026. */
export async function startPlant(t, backend) {
  const setClock = freezeClock(t, "2026-03-02T12:00:00Z");
  const api = await startServer(t, backend);
  const { db } = api;
  const s1 = await api.addPerson({ employeeCode: "S1", role: "supervisor" });
  const s2 = await api.addPerson({ employeeCode: "S2", role: "supervisor" });
  const e1 = await api.addPerson({ employeeCode: "E1", supervisor: s1 });
  const everything = () => Promise.all(TABLES.map((table) => rowsOf(db, table)));
  return {
    ...{ api, db, s1, s2, e1, setClock },
    change: (employeeCode, changes) =>
      saveChanges(db, "user update", [{ employeeCode, ...changes, mustExist: true }]),
    account: (code) => findAccount(db.read, code),
    listedFor: async (person) => (await accepted(api.list(person))).items.map(({ id }) => id),
    /** What the log holds, oldest first, as "command|subject|field|from|to". */
    async logged() {
      const entries = await db.read.selectFrom("changeLog").selectAll().orderBy("id").execute();
      return entries.map((one) =>
        [one.command, one.subject, one.field, one.from, one.to].join("|"),
      );
    },
    async changesNothing(action, message) {
      const before = await everything();
      const outcome = action();
      await assert.rejects(outcome, { message });
      await assert.rejects(outcome, PlainError);
      assert.deepEqual(await everything(), before);
    },
  };
}
