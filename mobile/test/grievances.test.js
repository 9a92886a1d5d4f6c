import { screen } from "@testing-library/react-native";

import { standIn } from "./standIns/api";
import {
  addComplaint,
  addTeam,
  button,
  cards,
  choose,
  comeToFront,
  DAY,
  DESCRIPTION,
  draftComplaint,
  field,
  fill,
  launch,
  launchAs,
  MINUTE,
  openTab,
  pickDay,
  press,
  see,
  seeNo,
  setConnected,
  tap,
  wait,
} from "./support/app";

const TO_OFFICER = /^Test supervisor 2, the grievance officer, will read this\. Your supervisor/;

let backend, operator, supervisor, officer;
beforeEach(() => {
  ({ backend } = standIn);
  ({ operator, supervisor } = addTeam());
  ({ supervisor: officer } = addTeam(2));
  Object.assign(operator, { officerId: officer.id, officerName: officer.name });
});

const resolve = ({ id }, by = supervisor) =>
  backend.changeStatus(by, id, { status: "RESOLVED", remark: "Nothing is owed" });
const toggle = (name) => press(screen.getByRole("switch", { name }));
const officerBox = () => screen.getByRole("checkbox", { name: /grievance officer instead/ });
const references = () =>
  cards()
    .map((card) => /#\d+/.exec(textOf(card))[0])
    .sort();
const textOf = (node) => (typeof node === "string" ? node : node.children.map(textOf).join(" "));

async function openOwnComplaint() {
  await openTab("My Complaints");
  await press(cards()[0]);
}

async function reply(text) {
  await tap("Reply");
  fill({ "Your reply": text });
  await tap("Send");
}

describe("The conversation", () => {
  test("is one timeline, in order, and a reply leaves the status alone", async () => {
    const { id } = addComplaint(operator);
    backend.addNote(supervisor, id, { text: "Which date?" });
    backend.changeStatus(supervisor, id, { status: "IN_PROGRESS", remark: "Asked payroll" });
    backend.handOver(id, officer.id);
    await launchAs(operator);
    await openOwnComplaint();
    await reply(" Monday ");
    ["Reply sent", "With Test supervisor 2"].forEach(see);
    expect(field("History")).toHaveTextContent(
      /^Filed.*Which date\?In Progress.*Asked payrollHanded from Test supervisor 1 to Test supervisor 2.*Monday$/,
    );
    expect(backend.complaints[0].status).toBe("IN_PROGRESS");
  });

  test("a supervisor's own reply neither warns them nor stops their next change", async () => {
    addComplaint(operator);
    await launchAs(supervisor);
    await press(cards()[0]);
    await reply("Which date?");
    ["Newest message", "Which date?"].forEach(see);
    seeNo(/replied on/);
    await choose("Acknowledgement");
    await tap("Save");
    see("Status changed to Acknowledgement");
  });

  test("a blank reply is refused, and one whose answer is lost is made once", async () => {
    addComplaint(operator);
    await launchAs(operator);
    await openOwnComplaint();
    await reply(" ");
    see("Reply is required");
    standIn.upset("postNote", { loseAnswer: true });
    fill({ "Your reply": "Monday" });
    await tap("Send");
    see("Reply sent");
    await tap("Reply");
    expect(field("Your reply")).toHaveDisplayValue("");
    expect(backend.complaints[0].notes).toHaveLength(1);
  });

  test("a reply that was left sending is followed on the complaint's page", async () => {
    addComplaint(operator);
    await launchAs(operator);
    await openOwnComplaint();
    standIn.upset("postNote", { timeOut: true });
    await reply("Monday");
    await wait(4000);
    await tap("Close");
    await wait(11_000);
    ["History", /^Not sent/].forEach(see);
  });

  test("a reply outlasts the complaint being resolved, and goes into the next one", async () => {
    const complaint = addComplaint(operator);
    await launchAs(operator);
    await openOwnComplaint();
    resolve(complaint);
    standIn.upset("getComplaint", { timeOut: true });
    await reply("Tuesday is missing too");
    ["This complaint is already resolved", "Nothing is owed"].forEach(see);
    expect(button("Send")).toBeDisabled();
    await launch();
    await openOwnComplaint();
    see("Tuesday is missing too");
    await tap("Not satisfied");
    expect(field("Description")).toHaveDisplayValue(/#100001\.\sTuesday is missing too$/);
    expect(officerBox()).not.toBeChecked();
  });
});

describe("News", () => {
  test("reaches an open list, and an open complaint, within a minute", async () => {
    await launchAs(supervisor);
    const { id } = addComplaint(operator);
    await wait(MINUTE);
    await press(cards()[0]);
    backend.addNote(operator, id, { text: "It was Monday" });
    await wait(MINUTE);
    see("It was Monday");
  });

  test("costs one small read a minute while there is none", async () => {
    await launchAs(supervisor);
    standIn.sent = [];
    await wait(2 * MINUTE);
    expect(standIn.sent.map(({ call }) => call)).toEqual(["getInbox", "getInbox"]);
  });

  test("is counted on the tab and marked on the card until it is read", async () => {
    backend.addNote(supervisor, addComplaint(operator).id, { text: "Which date?" });
    await launchAs(operator);
    const tab = () => screen.getByRole("tab", { name: "My Complaints" });
    expect(tab().props.accessibilityHint).toBe("1 waiting");
    await openTab("My Complaints");
    expect(cards()[0]).toHaveTextContent(/Unread/);
    standIn.upset("postRead", { timeOut: true });
    await press(cards()[0]);
    await comeToFront();
    await setConnected(false);
    await tap("Back");
    expect(cards()[0]).not.toHaveTextContent(/Unread/);
    expect(tab().props.accessibilityHint).toBeUndefined();
    seeNo(/unread/);
  });

  test("Unread and Overdue reach their complaints whatever the dates", async () => {
    const seen = ({ id, updatedAt }) => backend.markRead(supervisor, id, updatedAt);
    seen(addComplaint(operator, "Ignored for years", 900 * DAY));
    resolve(addComplaint(operator, "Old, and never read", 400 * DAY));
    seen(addComplaint(operator, DESCRIPTION, 2 * DAY));
    await launchAs(supervisor);
    see("5 days left");
    await toggle("1 overdue");
    expect(references()).toEqual(["#100001"]);
    see("893 days overdue");
    await toggle("1 unread");
    expect(references()).toEqual(["#100002"]);
    await toggle("1 unread");
    expect(references()).toEqual(["#100003"]);
  });
});

describe("Who will read it", () => {
  test("is named, and without an officer nobody else is offered", async () => {
    Object.assign(operator, { officerId: null, officerName: null });
    await launchAs(operator);
    await openTab("New Complaint");
    see("Test supervisor 1, your supervisor, will read this.");
    expect(screen.queryByRole("checkbox")).toBeNull();
  });

  test("a draft keeps its recipient and its day, and the next one starts afresh", async () => {
    await launchAs(operator);
    await draftComplaint();
    await press(officerBox());
    await pickDay("About a day (optional)", new Date(2027, 0, 4));
    await launch();
    await openTab("New Complaint");
    see(TO_OFFICER);
    await tap("Submit");
    expect(backend.complaints).toMatchObject([
      { supervisorId: officer.id, aboutDate: "2027-01-04" },
    ]);
    expect(officerBox()).not.toBeChecked();
    seeNo("Jan 4, 2027");
  });

  test("a confidential draft never falls to the supervisor when its officer goes", async () => {
    await launchAs(operator);
    await draftComplaint();
    await press(officerBox());
    Object.assign(operator, { officerId: null, officerName: null });
    await comeToFront();
    await tap("Submit");
    see(/^You have no grievance officer/);
    expect(officerBox()).toBeChecked();
    expect(backend.complaints).toEqual([]);
  });
});

describe("Past the supervisor", () => {
  test("only an overdue complaint can be sent to the officer", async () => {
    addComplaint(operator, DESCRIPTION, 7 * DAY - 1000);
    await launchAs(operator);
    await openOwnComplaint();
    see("Due today");
    seeNo("Send to the officer");
    await wait(1000);
    await comeToFront();
    see("Overdue");
    await tap("Send to the officer");
    await tap("Send");
    ["Sent to the grievance officer", "With Test supervisor 2"].forEach(see);
    seeNo("Send to the officer");
  });

  test("Not satisfied with an escalated complaint starts a confidential one", async () => {
    const complaint = addComplaint(operator, DESCRIPTION, 8 * DAY);
    backend.escalate(operator, complaint.id);
    resolve(complaint, officer);
    await launchAs(operator);
    await openOwnComplaint();
    await tap("Not satisfied");
    see(TO_OFFICER);
    await tap("Submit");
    expect(backend.complaints[0]).toMatchObject({
      ...{ type: "SALARY", confidential: true, supervisorId: officer.id },
      description: "I am not satisfied with the answer to #100001.",
    });
  });

  test.each([
    ["Keep this one", "Half of another complaint"],
    ["Discard it and start again", /#100001/],
  ])("Not satisfied asks before it replaces a draft: %s", async (answer, description) => {
    resolve(addComplaint(operator));
    await launchAs(operator);
    await draftComplaint("OTHER", "Half of another complaint");
    await openOwnComplaint();
    await tap("Not satisfied");
    await tap(answer);
    expect(field("Description")).toHaveDisplayValue(description);
  });
});

test("a supervisor searches by name, code or reference, once typing pauses", async () => {
  const other = Object.assign(addTeam(3).operator, { supervisorId: supervisor.id });
  resolve(addComplaint(operator, "Settled long ago", 500 * DAY));
  addComplaint(operator);
  addComplaint(other);
  await launchAs(supervisor);
  await tap("Search");
  async function search(...steps) {
    for (const text of steps) fill({ "Name, code or reference": text });
    await wait(300);
    await wait();
    return references();
  }
  expect(await search("o", "or", "or 3")).toEqual(["#100003"]);
  expect(standIn.callsTo("getComplaints")).toHaveLength(2);
  expect(await search("e1")).toEqual(["#100002"]);
  expect(await search("#100001")).toEqual(["#100001"]);
  expect(await search("nobody")).toEqual([]);
  see("No complaints found");
  await tap("Close search");
  await wait();
  expect(references()).toEqual(["#100002", "#100003"]);

  backend.handOver(backend.complaints[0].id, officer.id);
  await tap("Search");
  expect(await search("100003")).toEqual([]);
  await setConnected(false);
  await tap("Close search");
  await wait();
  expect(references()).toEqual(["#100002"]);
});
