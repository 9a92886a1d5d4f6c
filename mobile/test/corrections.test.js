import { shiftDay } from "@oag/rules";
import { screen } from "@testing-library/react-native";
import { parseISO } from "date-fns/parseISO";

import { all, openDay, part, pickTime, tick, withPlant } from "./support/days";
import {
  button,
  choose,
  field,
  fill,
  launch,
  launchAs,
  loseAnswerTo,
  openTab,
  pickDay,
  press,
  see,
  seeNo,
  setConnected,
  tap,
  wait,
} from "./support/liveApp";

// It is about noon at every site.
const server = withPlant(
  Object.fromEntries([..."ABCDEFGHI"].map((site) => [site, ["08:00-17:00"]])),
);

const worked = (date, from, to) => ({
  date,
  kind: "WORKED",
  periods: [{ from: `${date}T${from}`, to: `${date}T${to}` }],
});

async function openFirstRequest(code) {
  await launchAs(server.person(code));
  await openTab(/^Requests/);
  await press(all("correction-card")[0]);
}

describe("An operator's request", () => {
  test("shows its hours first, outlasts a restart, is sent once, and can be withdrawn", async () => {
    const operator = await server.elsewhere("A1");
    const { yesterday, today } = operator;
    await launchAs(server.person("A1"));
    await openDay(yesterday);
    await tap("Ask for a correction");
    expect(part("correction-result")).toHaveTextContent("Will count as9 h 0 min");
    await pickTime("Started", "09:00");
    await pickTime("Ended", "01:30");
    expect(screen.getByRole("checkbox", { name: "Ended next morning" })).toBeChecked();
    await tap("Send request");
    see("Reason is required");

    await launch();
    await openDay(yesterday);
    await tap("Ask for a correction");
    expect(part("correction-result")).toHaveTextContent(/16 h 30 min.*Late 1 h.*Overtime 7 h 30/);
    await choose("Phone off");
    loseAnswerTo(/^post \/corrections/);
    await tap("Send request");
    ["Request sent", "Request pending"].forEach(see);
    expect(await operator.corrections()).toMatchObject([
      { reason: "Phone off", periods: [{ from: `${yesterday}T09:00`, to: `${today}T01:30` }] },
    ]);

    await press(part("correction-card"));
    await tap("Withdraw");
    ["Request withdrawn", "Ask for a correction"].forEach(see);
  });

  test("bad times get a message, the server's too, and what was entered stays", async () => {
    const operator = await server.elsewhere("B1");
    await launchAs(server.person("B1"));
    await openDay(operator.today);
    await tap("Ask for a correction");
    fill({ Reason: "The phone was flat" });
    await tap("Send request");
    see("This time has not come yet");

    await pickTime("Ended", "07:00");
    await tick("Ended next morning");
    see("The end must be later than the start");
    await pickTime("Ended", "10:00");
    await tap("Add a second period");
    seeNo("Choose a time");
    await tap("Send request");
    expect(screen.getAllByText("Choose a time")).toHaveLength(2);
    expect(all("correction-result")).toEqual([]);

    await tap("Remove the second period");
    await setConnected(false);
    expect(button("Send request")).toBeDisabled();
    await setConnected(true);
    expect(field("Reason")).toHaveDisplayValue("The phone was flat");
    expect(await operator.corrections()).toEqual([]);
    await tap("Send request");
    see("Request sent");
  });

  test("for leave covers several days, and Attendance shows the answer", async () => {
    const operator = await server.elsewhere("C1");
    const [date, lastDate] = [3, 5].map((count) => shiftDay(operator.today, count));
    await launchAs(server.person("C1"));
    await tap("See the month");
    await tap("Ask for leave");
    await pickDay("First day", parseISO(date));
    see("1 day");
    await pickDay("Last day", parseISO(lastDate));
    see("3 days");
    await choose("Unwell");
    await tap("Send request");
    const [leave] = await operator.corrections();
    expect(leave).toMatchObject({ kind: "LEAVE", date, lastDate });

    await (await server.elsewhere("CS")).decide(leave, { status: "DECLINED", remark: "Stocktake" });
    await tap("Back");
    expect(part("correction-card")).toHaveTextContent(/Declined.*Supervisor 01: Stocktake/);
  });
});

test("a decision reaches the day that its operator has open, within a minute", async () => {
  const operator = await server.elsewhere("H1");
  await launchAs(server.person("H1"));
  await openDay(operator.yesterday);
  await tap("Ask for a correction");
  await choose("Forgot");
  await tap("Send request");
  const [request] = await operator.corrections();
  await (await server.elsewhere("HS")).decide(request, { status: "APPROVED" });
  await wait(60_000);
  expect(part("day-count")).toHaveTextContent(/9 h 0 min.*Corrected/);
});

test("a request changed after its answer was lost is not called sent, and keeps its words", async () => {
  const operator = await server.elsewhere("I1");
  await launchAs(server.person("I1"));
  await openDay(operator.yesterday);
  await tap("Ask for a correction");
  await choose("Forgot");
  [/^post \/corrections/, /^get \/submissions/].forEach(loseAnswerTo);
  await tap("Send request");
  fill({ Reason: "The gate book has my times" });
  await wait(2000);
  see(/^An earlier try got through/);

  await press(part("correction-card"));
  await tap("Withdraw");
  await tap("Ask for a correction");
  expect(field("Reason")).toHaveDisplayValue("The gate book has my times");
});

describe("A supervisor", () => {
  test("approves in two taps, and can revoke with a remark", async () => {
    const operator = await server.elsewhere("D1");
    await operator.correct(worked(operator.yesterday, "09:00", "17:00"));
    await openFirstRequest("DS");
    expect(part("request.recorded")).toHaveTextContent(/No punches/);
    expect(part("request.ifApproved")).toHaveTextContent(/8 h 0 min.*Late 1 h 0 min/);
    await tap("Approve");
    ["Request approved", "Nothing is waiting"].forEach(see);
    seeNo("1");

    await choose("Decided");
    await press(part("correction-card"));
    await tap("Revoke");
    await tap("Revoke");
    see("Remark is required");
    fill({ Remark: "The gate book disagrees" });
    await tap("Revoke");
    see("Correction revoked");
    expect(part("correction-card")).toHaveTextContent(/Revoked.*The gate book disagrees/);
  });

  test("never approves with a remark that was written to decline", async () => {
    const operator = await server.elsewhere("E1");
    await operator.correct(worked(operator.yesterday, "08:00", "17:00"));
    await openFirstRequest("ES");
    await tap("Decline");
    fill({ Remark: "You were not here" });
    await tap("Close");
    await press(part("correction-card"));
    expect(field("Remark")).toHaveDisplayValue("You were not here");
    seeNo("Approve");
    await tap("Back");
    await tap("Approve");
    const [{ history }] = await operator.corrections();
    expect(history[1]).toMatchObject({ status: "APPROVED", remark: null });
  });

  test("is told when a request was withdrawn under them", async () => {
    const operator = await server.elsewhere("F1");
    const request = await operator.correct(worked(operator.yesterday, "08:00", "17:00"));
    await openFirstRequest("FS");
    await operator.decide(request, { status: "WITHDRAWN" });
    await tap("Approve");
    ["This request has changed since you opened it", "Withdrawn"].forEach(see);
    ["Request approved", "Approve"].forEach(seeNo);
    await tap("Close");
    see("Nothing is waiting");
  });

  test("settles a day with no check-out, and can rule that its punches do not count", async () => {
    await (await server.elsewhere("G1")).punch("check-in");
    server.closeDay("G");
    await launchAs(server.person("GS"));
    await openTab("Requests");
    see("Days with no check-out");
    await press(part("member-card"));
    await tap("Enter times");
    await pickTime("Started", "08:00");
    await pickTime("Ended", "11:00");
    await choose("Forgot");
    await tap("Save");
    ["Correction saved", "Original punches", "Gate 1"].forEach(see);
    expect(part("day-count")).toHaveTextContent(/3 h 0 min.*Present.*Corrected/);

    await tap("Do not count the punches");
    fill({ Reason: "Another person's face" });
    await tap("Save");
    expect(part("day-count")).toHaveTextContent(/^Absent.*Corrected/);
    await tap("Back");
    see("Nothing is waiting");
  });
});
