import assert from "node:assert/strict";
import { once } from "node:events";
import { existsSync, readdirSync, readFileSync, writeFileSync } from "node:fs";
import path from "node:path";
import { createInterface } from "node:readline";
import { test } from "node:test";
import { ERROR } from "#rules";
import { accepted, createClient, refused, times } from "../testing/client.js";
import { describeOnEachDatabase, sqliteBackend } from "../testing/databases.js";
import { NOON_ZONE } from "../testing/noonZone.js";
import { setSite } from "../testing/people.js";
import { rowsOf, startServer } from "../testing/server.js";
import { commandLine, readCsv } from "./testing/oag.js";

const ADD = "user add --code E7 --name Test --role operator --department Crane --site Plant";
const STAFF = [
  '007,"Tést, Operator",Operator,Crane,Yard,s1',
  "7,=Test,operator,Crane,YARD,",
  "S1,Test Supervisor,supervisor,Operations,yard,",
];

async function startWithCommand(t, backend) {
  const api = await startServer(t, backend);
  await setSite(api.db, { timeZone: NOON_ZONE });
  return { api, oag: commandLine(t, api.env) };
}

describeOnEachDatabase("oag", (backend) => {
  test("only a command that succeeds in adding something creates the database", async (t) => {
    const env = await backend.newDatabase(t);
    const oag = commandLine(t, { ...env, TZ: "Asia/Tokyo" });
    oag.writeStaff(...STAFF);
    const { out } = await oag.succeeds("user import staff.csv --dry-run");
    assert.match(out, /^Dry run.* 3 people: 3 new, 0 updated, 0 unchanged\.\n/);
    oag.writeStaff(STAFF[0]);
    await Promise.all([
      oag.fails("user import staff.csv", /line 2: Supervisor "s1" does not exist/),
      oag.fails(`${ADD} --supervisor S1`, /Supervisor "S1" does not exist/),
      oag.fails("site set Yard --closes-at 7pm", /must be HH:MM/),
    ]);
    const needing = ["user list", "user enable E7", "user reset-password E7", "day close --site A"];
    await Promise.all(needing.map((line) => oag.fails(line, /No database found/)));
    assert.equal(existsSync(env.DATA_DIR), false);

    const { err } = await oag.succeeds(ADD);
    assert.match(err, /Created a new database: .*(oag\.sqlite|PostgreSQL)/);
    assert.match(err, /Warning: the new site "Plant" closes at 23:59, Asia\/Tokyo time/);
    assert.match(err, /Warning: 1 operator has no supervisor.*E7/);
  });

  test("import prints passwords that work, for new people only", async (t) => {
    const { api, oag } = await startWithCommand(t, backend);
    oag.writeStaff(...STAFF);
    const { out } = await oag.succeeds("user import staff.csv");
    assert.ok(out.startsWith("\uFEFFemployeeCode,name,password\n"));
    const printed = readCsv(out);
    assert.deepEqual(
      printed.map((row) => `${row.employeeCode} ${row.name}`),
      ["007 Tést, Operator", "7 '=Test", "S1 Test Supervisor"],
    );

    oag.writeStaff("007,Test Moved,operator,Stores,Yard,", "8,Test New,none,Crane,Yard,", STAFF[2]);
    const again = await oag.succeeds("user import staff.csv");
    assert.match(again.err, /Imported 3 people: 1 new, 1 updated, 1 unchanged/);
    assert.match(again.out, /^\uFEFF.*\n8,Test New,\w{12}\n$/);

    const signIn = async (row) => (await accepted(api.signIn(row, row.password))).user;
    const [moved, other, supervisor] = await Promise.all(printed.map(signIn));
    assert.deepEqual([moved.department, moved.supervisorId], ["Stores", supervisor.id]);
    const listed = JSON.parse((await oag.succeeds("user list --json")).out);
    assert.deepEqual(listed.toSpliced(2, 1), [moved, other, supervisor]);
    assert.equal(listed[2].role, null);
  });

  test("add, reset, update, disable and enable reach the running server", async (t) => {
    const { api, oag } = await startWithCommand(t, backend);
    await times(2, (n) => api.addPerson({ employeeCode: `S${n + 1}`, role: "supervisor" }));
    const e7 = { employeeCode: "E7" };
    const added = await oag.succeeds(`${ADD} --supervisor S1`);
    await accepted(api.file(await accepted(api.signIn(e7, added.out.slice(0, -1)))));

    const reset = await oag.succeeds("user reset-password e7");
    const operator = await accepted(api.signIn(e7, reset.out.slice(0, -1)));

    await oag.fails("user disable S1", /S1 still has operators.*--successor/);
    const { out } = await oag.succeeds("user disable S1 --successor S2");
    assert.match(out, /^S1 .* is disabled\. S2 .* took over 1 person and 1 unresolved complaint\./);
    assert.match(
      (await oag.succeeds("user list")).out,
      /^E7 +Test +operator +Crane +Plant +S2 +active\nS1 .* disabled$/m,
    );

    await oag.succeeds("user enable S1");
    await oag.succeeds("user update E7 --name Renamed --department Stores --supervisor S1");
    const { user, token } = await accepted(api.signIn({ employeeCode: "S1" }));
    const { name, department, supervisorId } = await accepted(api.me(operator));
    assert.deepEqual([name, department, supervisorId], ["Renamed", "Stores", user.id]);
    assert.equal((await accepted(api.list({ token }))).items.length, 1);
  });

  test("sites are set and listed, and their day closes and reopens", async (t) => {
    const { api, oag } = await startWithCommand(t, backend);
    const operator = await api.addPerson();
    await oag.succeeds("site set Nights --time-zone Asia/Kolkata --closes-at 07:00");
    assert.match((await oag.succeeds("site list")).out, /^Nights +Asia\/Kolkata +07:00 /m);

    await oag.fails("day close --site Nowhere", /no site "Nowhere"/);
    assert.match((await oag.succeeds("day close --site plant")).out, /at Plant is now closed/);
    await refused(api.checkIn(operator), ERROR.WRONG_STATE);
    await oag.succeeds("day reopen --site plant");
    await accepted(api.checkIn(operator));
  });
});

test("postings, boundaries and holidays are set and shown", async (t) => {
  const { api, oag } = await startWithCommand(t, sqliteBackend);
  await api.addPerson({ employeeCode: "S1", role: "supervisor" });
  await oag.succeeds(`${ADD} --shift 22:00-06:00 --grace 0 --weekly-off Sun --joined 2020-02-03`);
  const [moved] = await Promise.all([
    oag.succeeds("user update E7 --new-code E8 --shift none --from 2099-01-01"),
    oag.succeeds("site set Plant --at -12.5,77 --radius 90 --officer S1 --resolve-days 3"),
    oag.succeeds("holiday add 2099-01-26 Founding --site Plant"),
    oag.fails("user update S1 --name Test --from 2099-01-01", /--from goes with --site/),
    oag.fails("user import staff.csv --from soon", /--from "soon" must be a date/),
  ]);
  assert.match(moved.out, /E7 -> E8\n {2}shift: 22:00-06:00 -> none, from 2099-01-01\n$/);
  await oag.succeeds("user disable E8 --last-day 2020-03-04");
  await oag.succeeds("user update E8 --role none");

  const shows = async (line, text) => assert.match((await oag.succeeds(line)).out, text);
  await Promise.all([
    shows("user list", /^E8 .* disabled +22:00-06:00 +0 +Sun +2099-01-01$/m),
    shows("user show e8", /from 2020-02-03 to 2020-03-04\n[^]*\n2099-01-01 +Plant +Crane +none/),
    shows("user show E8", /^Not an operator from \d{4}-\d\d-\d\d$/m),
    shows("site list", /90 m around -12.5,77 +S1 +3 days +2099-01-26$/m),
    shows("holiday list --site plant", /^2099-01-26 +Mon +Founding +Plant$/m),
  ]);
  await shows("holiday remove 2099-01-26 --site Plant", /^Removed Founding/);
});

test("a dry run reports how it read a list and each change, and makes none", async (t) => {
  const { api, oag } = await startWithCommand(t, sqliteBackend);
  const supervisor = await api.addPerson({ employeeCode: "S1", role: "supervisor" });
  await api.addPerson({ employeeCode: "S2", role: "supervisor" });
  await accepted(api.file(await api.addPerson({ employeeCode: "E1", name: "Test", supervisor })));
  const everything = () => Promise.all(["users", "complaints"].map((one) => rowsOf(api.db, one)));
  const before = await everything();
  const list = [
    "Emp No,Name,Role,Department,Site,Manager,Status,DOJ,Phone",
    "E1,Test,operator,Stores,Plant,S2,Active,,5550100",
    "E2,Test New,operator,Crane,Plant,S2,Working,25/03/2021,",
    "E3,Test Gone,operator,Crane,Plant,S9,Resigned,,",
  ];
  writeFileSync(path.join(oag.cwd, "list.csv"), list.join("\n"));
  const { out } = await oag.succeeds("user import list.csv --dry-run --from 2099-01-01");
  for (const said of [
    "1 new, 1 updated, 0 unchanged. Not added: 1 leaver with no account (E3). Handed over 1 unresolved",
    '"Manager" is supervisorCode',
    "Ignored columns: Phone",
    'Dates under "DOJ" are read day first',
    '"Working" means employed\n  "Resigned" means left',
    "E2 (Test New) role: operator; supervisorCode: S2; site: Plant; department: Crane; joined: 2021-03-25",
    "E1 (Test) supervisorCode: S1 -> S2",
    "E1 (Test) department: Assembly -> Stores, from 2099-01-01",
  ]) {
    assert.ok(out.includes(said), `"${said}" is not in:\n${out}`);
  }
  assert.deepEqual(await everything(), before);
});

test("--password-stdin drops one line ending, keeps spaces and applies the rule", async (t) => {
  const { api, oag } = await startWithCommand(t, sqliteBackend);
  const add = `${ADD} --password-stdin`;
  await Promise.all([
    oag.fails(add, /at least 8 characters/, { input: "abcdef1\n" }),
    oag.fails(add, /password is required/, { input: "" }),
    oag.fails(add, /not UTF-8/, { input: Buffer.from("pässword1", "latin1") }),
    oag.fails(add, /far too long/, { input: "a1".repeat(100_000) }),
  ]);
  assert.equal((await oag.succeeds(add, { input: " pässword 1 \r\n" })).out, "");
  const chosen = await accepted(api.signIn({ employeeCode: "E7" }, " pässword 1 "));
  assert.equal(chosen.user.passwordIsTemporary, false);
  await oag.succeeds("user reset-password E7 --password-stdin", { input: "password2\n\n" });
  await accepted(api.signIn({ employeeCode: "E7" }, "password2\n"));
});

test("a password that cannot be printed is not saved", async (t) => {
  const { api, oag } = await startWithCommand(t, sqliteBackend);
  await api.addPerson({ employeeCode: "E1" });
  const before = await rowsOf(api.db, "users");
  oag.writeStaff(...STAFF);
  const cause = /Cannot write to standard output.*Nothing was changed/;
  const lines = [ADD, "user reset-password E1", "user import staff.csv"];
  await Promise.all(lines.map((line) => oag.fails(line, cause, { unread: true })));

  // A size limit, in 512-byte blocks, stands in for a disk that fills up part of the way through.
  const nearlyFull = 4096 * 512 - 50;
  writeFileSync(path.join(oag.cwd, "out.csv"), Buffer.alloc(nearlyFull));
  const shell = 'ulimit -f 4096; exec "$@" >> out.csv';
  await oag.fails("user import staff.csv", cause, { shell });
  assert.ok(readFileSync(path.join(oag.cwd, "out.csv")).length > nearlyFull);
  assert.deepEqual(await rowsOf(api.db, "users"), before);
});

test("mistakes on the command line are named, and leave no file behind", async (t) => {
  const oag = commandLine(t, { DATA_DIR: "data", DATABASE_URL: "" });
  await Promise.all([
    oag.fails("user ad", /unknown command 'ad'/),
    oag.fails("user add --code E7", /required option '--name/),
    oag.fails("site set North Yard", /too many arguments/),
    oag.fails("user update E7", /Say what to change/),
    oag.fails("user import staff.csv", /no such file.*staff\.csv/),
  ]);
  assert.match((await oag.succeeds("user import --help")).out, /supervisorCode[^]*Examples/);
  assert.deepEqual(readdirSync(oag.cwd), []);
});

test("serve takes its settings from the example .env, and shares them with the rest", async (t) => {
  const oag = commandLine(t, { PORT: "0", DATA_DIR: undefined, DATABASE_URL: undefined });
  const example = readFileSync(path.join(import.meta.dirname, "../../.env.example"), "utf8");
  writeFileSync(path.join(oag.cwd, ".env"), example.replace("DATA_DIR=./data", "DATA_DIR=kept"));
  const server = oag.start("serve");
  t.after(() => server.kill());
  const [line] = await once(createInterface(server.stdout), "line");

  const { out } = await oag.succeeds(ADD);
  const api = createClient(/http:\S+/.exec(line)[0]);
  await accepted(api.signIn({ employeeCode: "E7" }, out.trim()));
  assert.ok(existsSync(path.join(oag.cwd, "kept/oag.sqlite")));
  server.kill();
  assert.deepEqual(await once(server, "exit"), [0, null]);
});
