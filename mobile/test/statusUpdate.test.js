import { Platform } from "react-native";

import { standIn } from "./standIns/api";
import {
  addComplaint,
  addTeam,
  button,
  cards,
  choose,
  comeToFront,
  DESCRIPTION,
  doubleTap,
  field,
  fill,
  launch,
  launchAs,
  press,
  pressBack,
  radios,
  see,
  seeNo,
  setConnected,
  tap,
  wait,
} from "./support/app";

let supervisor, complaint;
beforeEach(async () => {
  const team = addTeam();
  supervisor = team.supervisor;
  addComplaint(team.operator);
  [complaint] = standIn.backend.complaints;
  await launchAs(supervisor);
});

const changeElsewhere = (status, remark = "From another phone") =>
  standIn.backend.changeStatus(supervisor, complaint.id, { status, remark });

async function prepare(status, remark = "Asked payroll") {
  await press(cards()[0]);
  await choose(status);
  fill({ Remark: remark });
}

describe("The Update dialog", () => {
  test("shows all that is needed to decide, and exactly the allowed statuses", async () => {
    changeElsewhere("WAITING_MGMT", "Sent upstairs");
    await comeToFront();
    await press(cards()[0]);
    ["Test operator 1 (E1)", "Salary", DESCRIPTION, "Filed", "Sent upstairs"].forEach(see);
    see(/^Test supervisor 1 · Jan 6, 2027, 08:02/);
    see("The operator will read this.");
    seeNo(/changed this/);
    expect(radios()).toEqual(["Pending", "Acknowledgement", "In Progress", "Resolved"]);
    expect(button("Save")).toBeDisabled();
  });

  test("Resolved is final and needs a remark of at most 500 characters", async () => {
    await prepare("Resolved", " \n ");
    [/^Resolved is final/, "Remark is required", "0/500"].forEach(see);
    expect(button("Save")).toBeDisabled();
    fill({ Remark: "x".repeat(501) });
    ["501/500", "Remark must be at most 500 characters"].forEach(see);
    expect(button("Save")).toBeDisabled();
    fill({ Remark: "x".repeat(500) });
    expect(button("Save")).toBeEnabled();
  });

  test("Save sends one request, holds the dialog, then closes and refetches", async () => {
    standIn.upset("postStatus", { delayMs: 2000 });
    await prepare("In Progress", "  ");
    await doubleTap("Save");
    if (Platform.OS === "android") await pressBack();
    expect(button("Save")).toBeBusy();
    await wait(2000);
    see("Status changed to In Progress");
    expect(standIn.callsTo("postStatus")).toEqual([
      [complaint.id, { status: "IN_PROGRESS", remark: null, expectedStatus: "PENDING" }],
    ]);
    expect(standIn.sent.at(-1).call).toBe("getComplaints");
  });

  test("a failure stays in the dialog, and the remark outlasts even Cancel", async () => {
    standIn.upset("postStatus", { refuse: "UNAVAILABLE" });
    await prepare("In Progress");
    await tap("Save");
    see(/server is unavailable/);
    await tap("Cancel");
    expect(cards()[0]).toHaveTextContent(/Pending/);
    await press(cards()[0]);
    expect(field("Remark")).toHaveDisplayValue("Asked payroll");
  });

  test("is blocked offline", async () => {
    await prepare("In Progress");
    await setConnected(false);
    see("You are offline. Connect to save.");
    expect(button("Save")).toBeDisabled();
  });

  test("a conflict names the change, refreshes the choices and keeps the remark", async () => {
    await prepare("In Progress");
    changeElsewhere("IN_PROGRESS", "Asked payroll");
    await tap("Save");
    see(/^Test supervisor 1 changed this to In Progress on Jan 6/);
    expect(radios()).not.toContain("In Progress");
    expect(field("Remark")).toHaveDisplayValue("Asked payroll");
    await choose("Resolved");
    await tap("Save");
    see("Status changed to Resolved");
  });

  test("a complaint resolved meanwhile offers nothing, and leaves the list", async () => {
    changeElsewhere("RESOLVED");
    await press(cards()[0]);
    see(/changed this to Resolved/);
    expect(radios()).toEqual([]);
    expect(button("Save")).toBeDisabled();
    await setConnected(false);
    await tap("Cancel");
    expect(cards()).toEqual([]);
  });

  test("a retry after a lost answer finds this very change, and succeeds", async () => {
    await prepare("Resolved");
    standIn.upset("postStatus", { loseAnswer: true });
    standIn.upset("getComplaint", { loseAnswer: true });
    await tap("Save");
    see("No connection");
    await tap("Save");
    see("Status changed to Resolved");
    expect(complaint.history).toHaveLength(1);
  });

  test("a retry with another remark is told that the first was saved, not its own", async () => {
    await prepare("Resolved");
    standIn.upset("postStatus", { loseAnswer: true });
    standIn.upset("getComplaint", { loseAnswer: true });
    await tap("Save");
    fill({ Remark: "Second thoughts" });
    await tap("Save");
    [/changed this to Resolved/, "Asked payroll"].forEach(see);
    seeNo(/^Status changed/);
  });

  test("the same change further back in the history is not taken for this one", async () => {
    changeElsewhere("IN_PROGRESS", "Asked payroll");
    changeElsewhere("PENDING");
    await prepare("In Progress");
    standIn.upset("postStatus", { refuse: "UNAVAILABLE" });
    await tap("Save");
    see(/server is unavailable/);
  });

  test("a complaint handed to another supervisor says so and leaves the list", async () => {
    await prepare("In Progress");
    complaint.supervisorId = addTeam(2).supervisor.id;
    await tap("Save");
    see("This complaint has been handed to another supervisor.");
    await setConnected(false);
    await tap("Cancel");
    expect(cards()).toEqual([]);
  });

  test("does not open for a resolved card, which opens the detail", async () => {
    changeElsewhere("RESOLVED");
    await choose("Resolved");
    await press(cards()[0]);
    ["Complaint Detail", "From another phone"].forEach(see);
    seeNo("Save");
  });
});

describe("After Save", () => {
  test("the badge changes before the refetch, and stays if that fails", async () => {
    await prepare("Acknowledgement");
    standIn.upset("getComplaints", { timeOut: true });
    await tap("Save");
    expect(cards()[0]).toHaveTextContent(/Acknowledgement/);
    await wait(15_000);
    see(/^No connection\. Last updated/);
    expect(cards()[0]).toHaveTextContent(/Acknowledgement/);
  });

  test("no filter's cache brings the old status back, even after a cold start", async () => {
    for (const filter of ["All", "Resolved", "Unresolved"]) await choose(filter);
    await prepare("Resolved");
    standIn.upset("getComplaints", { timeOut: true });
    await tap("Save");
    await setConnected(false);
    await launch();
    expect(cards()).toEqual([]);
    for (const filter of ["All", "Resolved"]) {
      await choose(filter);
      expect(cards()).toHaveLength(1);
      expect(cards()[0]).toHaveTextContent(/^SalaryResolved/);
    }
  });

  test.each([
    ["the refetch is pending", () => standIn.upset("getComplaints", { timeOut: true })],
    ["there is no network to refetch on", () => setConnected(false)],
  ])("an answer from before the save changes nothing while %s", async (_name, arrange) => {
    standIn.upset("getComplaints", { delayMs: 5000 });
    await comeToFront();
    await prepare("Resolved");
    standIn.upset("postStatus", { delayMs: 1000 });
    await tap("Save");
    await arrange();
    await wait(1000);
    await wait(5000);
    see("No complaints in this period");
  });
});
