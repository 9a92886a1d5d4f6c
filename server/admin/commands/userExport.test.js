import assert from "node:assert/strict";
import { mkdirSync, readdirSync, readFileSync, statSync } from "node:fs";
import path from "node:path";
import { test } from "node:test";
import { accepted } from "../../testing/client.js";
import { DECLINE, leave } from "../../testing/corrections.js";
import { describeOnEachDatabase } from "../../testing/databases.js";
import { setSite } from "../../testing/people.js";
import { makePhoto } from "../../testing/photo.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { commandLine, readCsv } from "../testing/oag.js";

const SECRET = "Only the officer may read this";

describeOnEachDatabase("oag user export", (backend) => {
  test("hands over one person's records, and nobody else's", async (t) => {
    freezeClock(t, "2024-02-05T09:00+05:30");
    const api = await startServer(t, backend);
    const oag = commandLine(t, api.env);
    const officer = await api.addPerson({ role: "supervisor" });
    await setSite(api.db, { timeZone: "Asia/Kolkata", officer });
    const supervisor = await api.addPerson({
      employeeCode: "S1",
      name: "Lead",
      role: "supervisor",
    });
    const spell = { joined: "2024-01-30", lastDay: "2024-02-06" };
    const operator = await api.addPerson({
      employeeCode: "E1",
      name: "=One",
      supervisor,
      ...spell,
    });
    const colleague = await api.addPerson({ name: "Colleague", supervisor });
    const jpeg = await makePhoto({ seed: 1 });
    await accepted(api.checkIn(operator, { photo: jpeg.toString("base64") }));
    await accepted(api.checkIn(colleague));
    await accepted(api.file(colleague, { description: "Colleague's own complaint" }));
    await accepted(
      api.decide(supervisor, await accepted(api.correct(operator, leave("2024-02-01"))), DECLINE),
    );
    const complaint = await accepted(api.file(operator));
    await accepted(api.reply(supervisor, complaint, "Which date?"));
    await accepted(api.file(operator, { description: SECRET, confidential: true }));
    await oag.succeeds("user update E1 --name Renamed");

    mkdirSync(path.join(oag.cwd, "empty"));
    const [plain, whole] = await Promise.all([
      oag.succeeds("user export e1 --out a/plain"),
      oag.succeeds("user export E1 --out empty --confidential"),
      oag.succeeds("user export S1 --out lead"),
      oag.fails("user export E1 --out .", /is not empty/),
      oag.fails("user export E9 --out nobody", /Nobody has the employee ID/),
    ]);
    assert.deepEqual(readdirSync(oag.cwd).sort(), ["a", "empty", "lead"]);
    assert.match(plain.err, /confidential complaints are left out/);
    assert.match(whole.err, /confidential complaints are included/);

    const inside = (...names) => path.join(oag.cwd, ...names);
    const cellsOf = (file, ...columns) =>
      readCsv(readFileSync(inside(file))).map((row) => columns.map((name) => row[name]).join());
    assert.deepEqual(cellsOf("a/plain/account.csv", "name", "supervisorName"), ["Renamed,Lead"]);
    assert.deepEqual(cellsOf("a/plain/employment.csv", "from", "to"), ["2024-01-30,2024-02-06"]);
    assert.deepEqual(cellsOf("a/plain/postings.csv", "from", "site"), [",Plant"]);
    assert.equal(cellsOf("a/plain/timesheet.csv", "mark").join(""), "------U-");
    assert.deepEqual(cellsOf("a/plain/corrections.csv", "reason", "status", "by", "at", "remark"), [
      "Wedding,PENDING,Renamed,2024-02-05T09:00:00.000+05:30,",
      `Wedding,DECLINED,Lead,2024-02-05T09:00:00.000+05:30,${DECLINE.remark}`,
    ]);
    assert.deepEqual(cellsOf("a/plain/complaints.csv", "reference"), [`${complaint.reference}`]);
    assert.deepEqual(cellsOf("a/plain/complaint-history.csv", "by", "text"), ["Lead,Which date?"]);
    assert.deepEqual(cellsOf("a/plain/changes.csv", "field", "from", "to"), ["name,'=One,Renamed"]);
    assert.equal(cellsOf("empty/complaints.csv", "description")[1], SECRET);
    assert.deepEqual(cellsOf("lead/remarks.csv", "text"), ["Which date?"]);
    assert.deepEqual(cellsOf("lead/decisions.csv", "status", "remark"), [
      `DECLINED,${DECLINE.remark}`,
    ]);

    const photos = cellsOf("a/plain/attendance.csv", "checkInPhoto");
    assert.deepEqual(readdirSync(inside("a/plain/photos")), photos);
    assert.deepEqual(readFileSync(inside("a/plain/photos", photos[0])), jpeg);
    const readMe = readFileSync(inside("a/plain/README.txt"), "utf8");
    assert.match(readMe, /confidential complaints are left out/);
    for (const name of readdirSync(inside("a/plain"))) {
      const file = inside("a/plain", name);
      assert.equal(statSync(file).mode & 0o077, 0);
      if (!name.endsWith(".csv")) continue;
      assert.ok(readMe.includes(name));
      assert.doesNotMatch(readFileSync(file, "utf8"), /Colleague|officer may|argon2/);
    }
  });
});
