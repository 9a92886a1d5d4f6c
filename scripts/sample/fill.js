// Fills the demo's folder through the real commands and API, with this process's clock turned back.
import { shiftDay } from "#rules";
import { openDatabase } from "../../server/db/open.js";
import { buildApp } from "../../server/http/app.js";
import { saveChanges } from "../../server/people/changes.js";
import { makeCredentials } from "../../server/people/credentials.js";
import { markHoliday } from "../../server/people/holidayChanges.js";
import { planChanges } from "../../server/people/plan.js";
import { randomPassword } from "../../server/people/randomPassword.js";
import { setSite } from "../../server/people/siteChanges.js";
import { loadSettings } from "../../server/settings.js";
import { dayAt, instantAt, serverTimeZone } from "../../server/time.js";
import { DAYS, GATE, OFFICER, OPERATORS, SUPERVISOR, tellStory, WEEKLY_OFF } from "./story.js";

const SITE = "Demo Site";

async function addStaff(db, password, joined) {
  const requests = [
    { employeeCode: SUPERVISOR, name: "Supervisor 01", role: "supervisor" },
    { employeeCode: OFFICER, name: "Supervisor 02", role: "supervisor" },
    ...OPERATORS.map(({ employeeCode, name, shift }) => ({
      ...{ employeeCode, name, shift, joined },
      ...{ role: "operator", supervisorCode: SUPERVISOR, weeklyOff: WEEKLY_OFF },
    })),
  ].map((person) => ({ ...person, department: "Operations", site: SITE, mustExist: false }));
  const plan = await planChanges(db.read, requests);
  await saveChanges(db, "user add", requests, await makeCredentials(plan, { chosen: password }));
  await setSite(db, { name: SITE, at: `${GATE.lat},${GATE.lng}`, officer: OFFICER });
}

function callerOn(app, password) {
  const tokens = new Map();
  async function post(url, body, headers) {
    const answer = await app.inject({ method: "POST", url, body, headers });
    if (answer.statusCode >= 300) throw new Error(`${url} answered ${answer.body}`);
    return answer.json();
  }
  return async (employeeCode, url, body) => {
    if (!tokens.has(employeeCode)) {
      tokens.set(employeeCode, (await post("/auth/login", { employeeCode, password })).token);
    }
    return post(url, body, { authorization: `Bearer ${tokens.get(employeeCode)}` });
  };
}

/** Returns the password that all its accounts share. */
export async function fillWithSample(folder) {
  const settings = loadSettings({ env: { DATA_DIR: folder, LOG_LEVEL: "silent" }, cwd: folder });
  const realNow = Date.now;
  const until = realNow();
  const timeZone = serverTimeZone();
  const today = dayAt(until, timeZone);
  const joined = shiftDay(today, -DAYS);
  const holiday = shiftDay(today, -15);
  const password = randomPassword();

  let now = instantAt(shiftDay(joined, -1), "12:00", timeZone);
  const db = await openDatabase(settings, { create: true });
  const app = buildApp({ db, settings, webAppDir: "" });
  Date.now = () => now;
  try {
    await addStaff(db, password, joined);
    await markHoliday(db, { date: holiday, name: "Founders' Day" });
    for (const { at, run } of await tellStory(callerOn(app, password), {
      today,
      holiday,
      timeZone,
    })) {
      if (at > until) break;
      now = at;
      await run();
    }
  } finally {
    Date.now = realNow;
    await app.close();
    await db.close();
  }
  return password;
}
