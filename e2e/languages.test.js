import assert from "node:assert/strict";
import { test } from "node:test";
import { LANGUAGES, message, say } from "#rules";
import { accepted } from "../server/testing/client.js";
import { NOON_ZONE } from "../server/testing/noonZone.js";
import { addPerson, PASSWORD, setSite } from "../server/testing/people.js";
import { SMALLEST } from "./support/phone.js";
import { latinWords, misfits } from "./support/reading.js";
import { describeInChromium } from "./support/suite.js";

const tamil = await LANGUAGES.ta.load();
const ta = (key, values) => say(message(key, values), tamil);

const COMPLAINT = "இந்த மாதச் சம்பளம் இன்னும் வரவில்லை.";

// The chooser names each language in its own script, and Unicode's Tamil clock says AM and PM.
const ALLOWED = ["English", "AM", "PM"];

describeInChromium("Tamil in Chromium", (app) => {
  /** Named in Tamil, so that any Latin letter on screen is the app's own. */
  async function addTamilOperator() {
    const site = "கிடங்கு";
    await setSite(app.db, { name: site, timeZone: NOON_ZONE });
    const add = (details) => addPerson(app.db, { site, department: "பேக்கிங்", ...details });
    const supervisor = await add({ role: "supervisor", name: "சூப்பர்வைசர் 01" });
    return add({ supervisor, employeeCode: "1001", name: "ஆபரேட்டர் 01" });
  }

  test("someone who reads only Tamil checks in and complains, at 320 px", async (t) => {
    const operator = await addTamilOperator();
    const phone = await app.open(t, { locale: "ta-IN", viewport: SMALLEST });
    const tap = (key) => phone.tap(ta(key));

    async function read(landmark) {
      await phone.see(landmark);
      const words = await phone.page.evaluate(latinWords);
      const english = words.filter((word) => !ALLOWED.includes(word));
      const unfit = await phone.page.evaluate(misfits);
      assert.deepEqual({ landmark, english, unfit }, { landmark, english: [], unfit: [] });
    }

    async function signIn(password) {
      await phone.fill({ [ta("signIn.employeeCode")]: "1001", [ta("signIn.password")]: password });
      await tap("signIn.submit");
    }

    await read(ta("signIn.submit"));
    await signIn("தவறு");
    await read(ta("error.INVALID_CREDENTIALS"));
    await signIn(PASSWORD);
    await read(ta("dayState.NOT_STARTED"));

    await tap("punch.checkIn");
    await read(ta("capture.needs.photo"));
    await tap("capture.takePhoto");
    await read(ta("capture.shutter"));
    await tap("capture.shutter");
    await read(ta("capture.retake"));
    await tap("common.confirm");
    await read(new RegExp(ta("capture.saved.checkIn", { time: ".+" })));

    await phone.openTab(ta("tab.newComplaint"));
    await tap("common.submit");
    await read(ta("complaint.chooseType"));
    await phone.field(ta("filing.type")).selectOption({ label: ta("complaintType.SALARY") });
    await phone.fill({ [ta("filing.description")]: COMPLAINT });
    await tap("common.submit");
    await read(ta("filing.saved"));

    await phone.openTab(ta("tab.myComplaints"));
    await read(ta("complaintStatus.PENDING"));
    await phone.cards.click();
    await read(ta("timeline.filed"));

    const day = await accepted(app.api.today(operator));
    const { items } = await accepted(app.api.list(operator));
    assert.equal(day.state, "IN_PROGRESS");
    assert.deepEqual(
      items.map(({ description }) => description),
      [COMPLAINT],
    );
  });
});
