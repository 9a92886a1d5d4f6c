import assert from "node:assert/strict";
import { test } from "node:test";
import { accepted, refused, tally, times } from "../testing/client.js";
import {
  APPROVE,
  DECLINE,
  january,
  leave,
  notWorked,
  REVOKE,
  startPlant,
  WITHDRAW,
  worked,
} from "../testing/corrections.js";
import { describeOnEachDatabase } from "../testing/databases.js";
import { setEmployment, setPerson } from "../testing/people.js";
import { raceAgainst } from "../testing/races.js";

const statusesOf = ({ history }) => history.map(({ status }) => status);

describeOnEachDatabase("deciding a correction", (backend) => {
  test("each side makes only its own moves, and each once", async (t) => {
    const { api, supervisor, operator, addOperator, ask } = await startPlant(t, backend);
    const asked = await ask(notWorked("12"));
    await refused(api.decide(operator, asked, APPROVE), "WRONG_ROLE");
    await refused(api.decide(supervisor, asked, WITHDRAW), "WRONG_ROLE");
    await refused(api.decide(await addOperator(), asked, WITHDRAW), "NOT_FOUND");
    await refused(api.decide((await api.addTeam()).supervisor, asked, APPROVE), "NOT_FOUND");
    await refused(api.decide(supervisor, { id: "%00" }, APPROVE), "NOT_FOUND");
    await refused(api.decide(supervisor, asked, { status: "DECLINED" }), "INVALID_INPUT");
    await refused(api.decide(supervisor, asked, REVOKE), "CORRECTION_CONFLICT");

    const approved = await accepted(api.decide(supervisor, asked, APPROVE, "key"));
    assert.deepEqual(await accepted(api.decide(supervisor, asked, APPROVE, "key")), approved);
    const late = await refused(api.decide(operator, asked, WITHDRAW), "CORRECTION_CONFLICT");
    assert.deepEqual(late.correction, approved);
    const revoked = await accepted(api.decide(supervisor, asked, REVOKE));
    assert.deepEqual(
      revoked.history.map(({ status, byName, remark }) => [status, byName, remark]),
      [
        ["PENDING", operator.name, null],
        ["APPROVED", supervisor.name, null],
        ["REVOKED", supervisor.name, "Wrong day"],
      ],
    );
    await refused(api.decide(supervisor, asked, APPROVE), "CORRECTION_CONFLICT");
  });

  test("someone made a supervisor cannot decide their own request", async (t) => {
    const { api, operator, ask } = await startPlant(t, backend);
    const asked = await ask(notWorked("12"));
    await api.db.write((tx) => setPerson(tx, operator, { role: "supervisor" }));
    await refused(api.decide(operator, asked, APPROVE), "WRONG_ROLE");
  });

  test("the last approved counts, whenever it was asked, until it is revoked", async (t) => {
    const { api, at, supervisor, ask, enter, dayOf, punch } = await startPlant(t, backend);
    await punch("13T08:00", "13T09:00");
    at("14T07:00");
    const minutes = async () => (await dayOf("13")).minutesWorked;
    const asked = await ask(worked("13", "13T08:00", "13T10:00"));
    const entered = await enter(worked("13", "13T08:00", "13T11:00"));
    assert.equal(await minutes(), 180);
    await accepted(api.decide(supervisor, asked, APPROVE));
    assert.equal(await minutes(), 120);
    await accepted(api.decide(supervisor, asked, REVOKE));
    assert.equal(await minutes(), 180);
    await accepted(api.decide(supervisor, entered, REVOKE));
    assert.equal(await minutes(), 60);
  });

  test("approving and revoking check everything again", async (t) => {
    const { api, at, supervisor, operator, ask, enter, punch } = await startPlant(t, backend);
    await punch("13T08:00", "13T17:00");
    at("15T07:00");
    const ruledOut = await enter(notWorked("13"));
    const first = await ask(worked("12", "12T22:00", "13T09:00"));
    const second = await ask(worked("14", "13T08:30", "13T18:00"));
    await accepted(api.decide(supervisor, first, APPROVE));
    for (const [correction, decision] of [
      [second, APPROVE],
      [ruledOut, REVOKE],
    ]) {
      const { fields } = await refused(
        api.decide(supervisor, correction, decision),
        "INVALID_INPUT",
      );
      assert.match(fields.periods, /overlap the work counted on 2027-01-12/);
    }

    const holiday = await ask(leave(january("20"), january("25")));
    await setEmployment(api.db, operator, { lastDay: january("22") });
    await refused(api.decide(supervisor, holiday, APPROVE), "INVALID_INPUT");
    await accepted(api.decide(supervisor, holiday, DECLINE));
  });

  test("a later punch sends approved times back to the supervisor, but not leave", async (t) => {
    const { api, at, supervisor, enter, dayOf, punch } = await startPlant(t, backend);
    await enter(leave(january("13")));
    await enter(notWorked("13"));
    const times = await enter(worked("13", "13T05:00", "13T06:00"));
    await punch("13T08:00");
    await refused(api.decide(supervisor, times, APPROVE), "CORRECTION_CONFLICT");
    const { mark, corrections } = await dayOf("13");
    assert.equal(mark, "AT_WORK");
    assert.deepEqual(corrections.map(statusesOf), [
      ["APPROVED"],
      ["APPROVED", "REVOKED"],
      ["APPROVED", "PENDING"],
    ]);
    assert.equal(corrections[2].history[1].afterPunch, true);

    at("14T07:00");
    const stale = { ...APPROVE, expectedSteps: 1 };
    await refused(api.decide(supervisor, times, stale), "CORRECTION_CONFLICT");
    await accepted(api.decide(supervisor, times, { ...APPROVE, expectedSteps: 2 }));
    assert.equal((await dayOf("13")).minutesWorked, 60);
  });

  test("a punch never leaves a date with two pending requests", async (t) => {
    const { ask, enter, dayOf, punch } = await startPlant(t, backend);
    await enter(worked("13", "13T05:00", "13T06:00"));
    await ask(worked("13", "13T04:00", "13T06:00"));
    await punch("13T08:00", "13T17:00");
    const { minutesWorked, corrections } = await dayOf("13");
    assert.deepEqual(
      [minutesWorked, corrections.map(({ status }) => status)],
      [540, ["REVOKED", "PENDING"]],
    );
  });

  test("pending requests follow the operator, even in mid-decision", async (t) => {
    const { api, supervisor, operator, ask } = await startPlant(t, backend);
    const next = await api.addPerson({ role: "supervisor" });
    const asked = await ask(notWorked("12"));
    const counts = () =>
      Promise.all(
        [operator, supervisor, next].map(async (person) => {
          return (await accepted(api.inbox(person))).pendingCorrections;
        }),
      );
    assert.deepEqual(await counts(), [1, 1, 0]);

    const move = (tx) => setPerson(tx, operator, { supervisorId: next.id });
    const approve = () => api.decide(supervisor, asked, APPROVE);
    await refused(raceAgainst(t, api, move, approve), "NOT_FOUND");
    assert.deepEqual(await counts(), [1, 0, 1]);
    assert.deepEqual((await accepted(api.corrections(supervisor))).items, []);
    assert.deepEqual((await accepted(api.corrections(next))).items, [asked]);
    await accepted(api.decide(next, asked, APPROVE));
    assert.deepEqual(await counts(), [0, 0, 0]);
  });

  test("of simultaneous writes that exclude each other, exactly one wins", async (t) => {
    const { api, supervisor, operator, ask } = await startPlant(t, backend);
    const together = (...requests) =>
      raceAgainst(
        t,
        api,
        () => {},
        () => Promise.all(requests.map((send) => send())),
        { writes: requests.length },
      );

    const requests = await times(4, () => () => api.correct(operator, notWorked("05")));
    assert.deepEqual(tally(await together(...requests)), { 201: 1, 409: 3 });

    const first = await ask(worked("11", "11T22:00", "12T06:00"));
    const second = await ask(worked("12", "12T05:00", "12T13:00"));
    const approvals = [first, second].map((each) => () => api.decide(supervisor, each, APPROVE));
    assert.deepEqual(tally(await together(...approvals)), { 200: 1, 400: 1 });
  });
});
