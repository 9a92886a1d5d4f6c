import assert from "node:assert/strict";
import { userInfo } from "node:os";
import { test } from "node:test";
import { administer } from "../../changeLog/administer.js";
import { describeOnEachDatabase } from "../../testing/databases.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { commandLine, readCsv } from "../testing/oag.js";

describeOnEachDatabase("The log of changes", (backend) => {
  test("says who changed what, and holds no password", async (t) => {
    const server = await startServer(t, backend);
    const oag = commandLine(t, server.env);
    await server.addPerson({ employeeCode: "E1", name: "Operator 01" });
    await oag.succeeds("user update E1 --name =1+1");
    await oag.succeeds("user reset-password E1 --password-stdin", { input: "secret word 1" });

    const { out } = await oag.succeeds("log");
    const [{ at, ...renaming }, reset] = readCsv(out);
    assert.ok(Date.parse(at) <= Date.now());
    assert.deepEqual(renaming, {
      by: userInfo().username,
      command: "user update",
      subject: "E1",
      field: "name",
      from: "Operator 01",
      to: "'=1+1",
    });
    assert.equal(reset.command, "user reset-password");
    assert.doesNotMatch(out, /secret|argon/);
  });

  test("is filtered by person and by the server's days, over many pages", async (t) => {
    const setClock = freezeClock(t, "2026-03-01T18:29:59.999Z");
    const server = await startServer(t, backend);
    const oag = commandLine(t, { ...server.env, TZ: "Asia/Kolkata" });
    const { id: userId } = await server.addPerson({ employeeCode: "E1" });
    const change = (...changes) =>
      administer(server.db, "test", (_tx, log) => {
        for (const fields of changes) log({ subject: "any", field: "any", ...fields });
      });
    const many = Array.from({ length: 600 }, (_, index) => String(index));
    await change({ userId, to: "first" });
    setClock("2026-03-01T18:30Z");
    await change(...many.map((to) => ({ to })));
    setClock("2026-03-02T18:30Z");
    await change({ userId, to: "last" });

    const logged = async (options) => readCsv((await oag.succeeds(`log ${options}`)).out);
    const [oneDay, person, both, none] = await Promise.all([
      logged("--from 2026-03-02 --to 2026-03-02"),
      logged("--code e1"),
      logged("--code E1 --from 2026-03-02 --to 2099-12-31"),
      logged("--to 2026-02-28"),
      oag.fails("log --code E9", /E9/),
      oag.fails("log --from yesterday", /--from must be a date/),
    ]);
    const values = (rows) => rows.map(({ to }) => to);
    assert.deepEqual(values(oneDay), many);
    assert.equal(oneDay[0].at, "2026-03-02T00:00:00.000+05:30");
    assert.deepEqual([person, both, none].map(values), [["first", "last"], ["last"], []]);
  });
});
