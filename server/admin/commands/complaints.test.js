import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, DRAFT } from "../../testing/client.js";
import { describeOnEachDatabase } from "../../testing/databases.js";
import { setSite } from "../../testing/people.js";
import { freezeClock, startServer } from "../../testing/server.js";
import { commandLine, readCsv } from "../testing/oag.js";

const on = (from, to = from) => `--from ${from} --to ${to}`;

describeOnEachDatabase("oag and complaints", (backend) => {
  test("the export goes by the filing date in the site's zone, with the last remark", async (t) => {
    const setClock = freezeClock(t, "2024-03-01T00:00:00Z");
    const api = await startServer(t, backend);
    const oag = commandLine(t, api.env);
    const supervisor = await api.addPerson({ employeeCode: "S1", role: "supervisor" });
    const filed = [];
    for (const [site, timeZone, offset] of [
      ["East", "Pacific/Kiritimati", "+14:00"],
      ["West", "Pacific/Pago_Pago", "-11:00"],
    ]) {
      await setSite(api.db, { name: site, timeZone });
      const operator = await api.addPerson({ employeeCode: site, name: "Test", site, supervisor });
      for (const time of ["04T23:59:59.999", "05T00:00:00.000", "05T23:59:59.999", "06T00:00:00"]) {
        const at = `2024-03-${time}${offset}`;
        setClock(at);
        const { id } = await accepted(api.file(operator, { description: `@${DRAFT.description}` }));
        if (time.startsWith("05")) filed.push({ id, at });
      }
    }
    await accepted(api.setStatus(supervisor, filed[0], { status: "ACKNOWLEDGED", remark: "Seen" }));
    await accepted(api.setStatus(supervisor, filed[0], { status: "RESOLVED", remark: "+Paid" }));
    await accepted(api.setStatus(supervisor, filed[1], { status: "ACKNOWLEDGED", remark: "Seen" }));
    await accepted(api.setStatus(supervisor, filed[1], { status: "IN_PROGRESS" }));

    const { out } = await oag.succeeds(`export complaints ${on("2024-03-05")}`);
    const rows = readCsv(out);
    assert.deepEqual(
      rows.map(({ id, createdAt }) => ({ id, at: createdAt })),
      filed,
    );
    const [header, firstRow] = out.split("\n");
    assert.equal(
      header,
      "\uFEFFid,employeeCode,name,supervisorCode,type,description,status,createdAt,resolvedAt,latestRemark,reference,dueAt,escalated",
    );
    assert.match(
      firstRow,
      /^\w+,East,Test,S1,SALARY,'@Two days.*,RESOLVED,.*,2024-03-07T01:00:00\.\d+\+14:00,'\+Paid,\d{6},2024-03-12T00:00:00.000\+14:00,false$/,
    );
    assert.deepEqual(
      rows.slice(1, 3).map((row) => [row.resolvedAt, row.latestRemark]),
      [
        ["", "Seen"],
        ["", ""],
      ],
    );
    const west = await oag.succeeds(`export complaints ${on("2024-03-05")} --code west`);
    assert.deepEqual(readCsv(west.out), rows.slice(2));
  });

  test("confidential ones are exported only on request, and can be assigned", async (t) => {
    const api = await startServer(t, backend);
    const oag = commandLine(t, api.env);
    const { operator, supervisor } = await api.addTeam();
    const other = await api.addPerson({ employeeCode: "S2", role: "supervisor" });
    await setSite(api.db, { officer: await api.addPerson({ role: "supervisor" }) });
    const open = await accepted(api.file(operator));
    const done = await accepted(api.file(operator));
    await accepted(api.setStatus(supervisor, done, { status: "RESOLVED", remark: "Paid" }));
    const without = await oag.succeeds("export complaints --open");
    const secret = await accepted(api.file(operator, { confidential: true }));

    const [plain, whole] = await Promise.all([
      oag.succeeds("export complaints --open"),
      oag.succeeds("export complaints --open --confidential"),
      oag.fails("export complaints --from 2027-01-01", /both --from and --to/),
      oag.fails(`export complaints --open ${on("2027-01-01")}`, /without dates/),
      oag.fails(`complaint assign ${done.reference} --to S2`, /is resolved/),
      oag.fails(
        `complaint assign ${open.reference} --to ${operator.employeeCode}`,
        /not an active supervisor/,
      ),
      oag.fails("complaint assign 12 --to S2", /not a reference/),
    ]);
    assert.deepEqual(plain, without);
    assert.match(plain.err, /confidential complaints are left out/);
    assert.deepEqual(
      readCsv(whole.out).map(({ id }) => id),
      [open.id, secret.id],
    );

    await oag.succeeds(`complaint assign #${secret.reference} --to s2`);
    assert.equal((await accepted(api.detail(other, secret))).unread, true);
  });
});
