import { FlashList } from "@shopify/flash-list";
import { fireEvent, screen } from "@testing-library/react-native";

import { device } from "./fakes/device";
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
  fromMenu,
  happen,
  launch,
  launchAs,
  MINUTE,
  openTab,
  pickDay,
  press,
  pullToRefresh,
  see,
  seeNo,
  setConnected,
  tap,
  wait,
} from "./support/app";

const EMPTY = "No complaints in this period";

let operator, supervisor;
beforeEach(() => {
  ({ operator, supervisor } = addTeam());
});

const listProps = () => screen.UNSAFE_getByType(FlashList).props;
const loaded = () => listProps().data.map(({ description }) => description);
const reachEnd = () => happen(listProps().onEndReached);
const lastQuery = () => standIn.callsTo("getComplaints").at(-1)[0];

const resolve = ({ id }) =>
  standIn.backend.changeStatus(supervisor, id, { status: "RESOLVED", remark: "Paid today" });

function addMany(count, padding = "") {
  for (let number = count; number > 0; number--) {
    addComplaint(operator, `Complaint ${number}${padding}`, number * MINUTE);
  }
}

describe("The list", () => {
  test("loading, failed, offline and empty each look different", async () => {
    standIn.upset("getComplaints", { refuse: "INTERNAL", delayMs: 1000 });
    await launchAs(supervisor);
    expect(screen.getByLabelText("Loading")).toBeOnTheScreen();
    seeNo(EMPTY);
    await wait(1000);
    see("Could not load this");
    seeNo(EMPTY);
    await setConnected(false);
    see("Connect to see this.");
    seeNo(EMPTY);
    await setConnected(true);
    see(EMPTY);
  });

  test("only a supervisor's cards name the operator", async () => {
    addComplaint(operator);
    await launchAs(supervisor);
    see("Test operator 1 (E1)");
    await fromMenu("Sign out");
    await launchAs(operator);
    await openTab("My Complaints");
    expect(cards()[0]).not.toHaveTextContent(/E1/);
  });

  test.each([
    ["pull", () => pullToRefresh("complaint-list")],
    ["foreground", comeToFront],
    ["focus", () => fromMenu("Change Password").then(() => tap("Back"))],
  ])("refreshes on %s, and shows new rows on top", async (_name, trigger) => {
    addComplaint(operator);
    await launchAs(supervisor);
    addComplaint(operator, "A newer complaint", 0);
    await trigger();
    expect(loaded()).toEqual(["A newer complaint", DESCRIPTION]);
    expect(listProps().maintainVisibleContentPosition).toEqual({ disabled: true });
  });

  test("pages as it scrolls, and a refresh keeps every loaded page up to date", async () => {
    addMany(320);
    await launchAs(supervisor);
    expect(loaded()).toHaveLength(50);
    for (let page = 0; page < 5; page++) await reachEnd();
    expect(new Set(loaded()).size).toBe(300);
    expect(cards().length).toBeLessThan(30);

    resolve(standIn.backend.complaints[279]);
    await pullToRefresh("complaint-list");
    expect(loaded()).toHaveLength(300);
    expect(loaded()).not.toContain("Complaint 280");
  });

  test("a status or type from a newer server has a neutral look, and can be moved on", async () => {
    addComplaint(operator);
    const [complaint] = standIn.backend.complaints;
    standIn.backend.changeStatus(supervisor, complaint.id, { status: "IN_PROGRESS" });
    Object.assign(complaint, { type: "SAFETY", status: "ON_HOLD" });
    complaint.history[0].to = "ON_HOLD";
    await launchAs(supervisor);
    expect(cards()[0]).toHaveTextContent(/^UnknownUnknown/);
    await press(cards()[0]);
    await choose("Acknowledgement");
    await tap("Save");
    see("Status changed to Acknowledgement");
  });

  test("a complaint just filed is in sight, whatever the filters were", async () => {
    addMany(60);
    await launchAs(operator);
    await openTab("My Complaints");
    await pickDay("To", new Date(2027, 0, 5));
    await choose("Resolved");
    await draftComplaint();
    await tap("Submit");
    await openTab("My Complaints");
    expect(loaded()[0]).toBe(DESCRIPTION);
  });

  test("a failed page keeps the rows and can be tried again", async () => {
    addMany(60);
    await launchAs(supervisor);
    standIn.upset("getComplaints", { loseAnswer: true });
    await reachEnd();
    see("No connection");
    await tap("Try again");
    expect(loaded()).toHaveLength(60);
  });

  test("a slow answer for an earlier filter or refresh never replaces a newer one", async () => {
    const complaint = addComplaint(operator);
    await launchAs(supervisor);
    standIn.upset("getComplaints", { delayMs: 5000 }, { delayMs: 4000 });
    await comeToFront();
    await choose("All");
    resolve(complaint);
    await choose("Unresolved");
    await wait(5000);
    see(EMPTY);
  });

  test("older unresolved complaints are announced and reached, however old", async () => {
    addComplaint(operator, "Three years old", 1100 * DAY);
    resolve(addComplaint(operator, "Old but resolved", 50 * DAY));
    addComplaint(operator, "Forty days old", 40 * DAY);
    addComplaint(operator);
    await launchAs(supervisor);
    await choose("Resolved");
    await tap("2 older unresolved");
    expect(loaded()).toEqual([DESCRIPTION, "Forty days old"]);
    await tap("1 older unresolved");
    expect(loaded()).toEqual(["Three years old"]);
    seeNo(/older unresolved/);
  });

  test("the operator sees the new status and remark on their next refresh", async () => {
    const complaint = addComplaint(operator);
    await launchAs(operator);
    await openTab("My Complaints");
    await choose("Pending");
    resolve(complaint);
    await pullToRefresh("complaint-list");
    see(EMPTY);
    await choose("All");
    await press(cards()[0]);
    ["Complaint Detail", "Filed", "Paid today", /^Test supervisor 1 · Jan 6/].forEach(see);
  });
});

describe("The date range", () => {
  beforeEach(() => launchAs(supervisor));

  test("is the last 30 days in the device's zone, also past midnight", async () => {
    const tz = expect.stringMatching(/^(America\/New_York|Asia\/(Kolkata|Calcutta))$/);
    expect(lastQuery()).toEqual({ status: "unresolved", limit: 50, tz });
    ["Dec 8, 2026", "Jan 6, 2027"].forEach(see);
    jest.setSystemTime(new Date(2027, 0, 7, 0, 0, 5));
    await comeToFront();
    ["Dec 9, 2026", "Jan 7, 2027"].forEach(see);
  });

  test("ends on the server's date, on a phone that is a day behind", async () => {
    standIn.backend.now = () => new Date(Date.now() + DAY).toISOString();
    addComplaint(operator);
    await launch();
    [DESCRIPTION, "Jan 7, 2027", "7 days left"].forEach(see);
    await pickDay("From", new Date(2027, 0, 7));
    see(DESCRIPTION);
  });

  test("takes a whole month at once, however far back, and this one up to today", async () => {
    addComplaint(operator, "From November 2025", Date.now() - new Date(2025, 10, 30, 23, 59));
    await tap("Choose a month");
    expect(button("Feb")).toBeDisabled();
    expect(button("Next year")).toBeDisabled();
    await tap("Jan");
    expect(lastQuery()).toMatchObject({ from: "2027-01-01", to: undefined });
    for (const name of ["Choose a month", "Previous year", "Previous year", "Nov"]) await tap(name);
    ["Nov 1, 2025", "Nov 30, 2025", "From November 2025"].forEach(see);
  });

  test("falls to the site's zone if the server does not know the device's", async () => {
    addComplaint(operator);
    standIn.upset("getComplaints", { refuse: "INVALID_INPUT", details: { fields: { tz: "No" } } });
    await comeToFront();
    expect(lastQuery()).not.toHaveProperty("tz");
    see(DESCRIPTION);
  });

  test("a range that ends today still does tomorrow, within 366 days", async () => {
    await pickDay("From", new Date(2026, 0, 6));
    expect(lastQuery()).toMatchObject({ from: "2026-01-06", to: undefined });
    jest.setSystemTime(Date.now() + DAY);
    await comeToFront();
    expect(lastQuery()).toMatchObject({ from: "2026-01-07", to: undefined });
    ["Jan 7, 2026", "Jan 7, 2027", EMPTY].forEach(see);
  });

  test.each([
    ["To", new Date(2026, 11, 7), "From date must not be later than To date"],
    ["From", new Date(2026, 0, 5), "The range can be at most 366 days"],
  ])("a bad %s date is refused with its reason", async (label, date, reason) => {
    await pickDay(label, date);
    ["Dec 8, 2026", "Jan 6, 2027", reason].forEach(see);
    expect(standIn.callsTo("getComplaints")).toHaveLength(1);
    await pickDay("From", new Date(2027, 0, 1));
    seeNo(reason);
  });

  test("one picker is mounted, only while open, and reaches the end of today", async () => {
    expect(screen.queryByTestId("date-picker")).toBeNull();
    await tap("From");
    expect(screen.getByTestId("date-picker").props).toMatchObject({
      date: new Date(2026, 11, 8),
      maximumDate: new Date(2027, 0, 6, 23, 59, 59, 999),
    });
    await happen(() => fireEvent(screen.getByTestId("date-picker"), "cancel"));
    expect(screen.queryByTestId("date-picker")).toBeNull();
  });
});

describe("Offline", () => {
  test("each filter shows its cached list with a banner, after a cold start next day", async () => {
    resolve(addComplaint(operator, "Settled long ago"));
    addComplaint(operator);
    await launchAs(supervisor);
    await choose("Resolved");
    device.isConnected = false;
    jest.setSystemTime(Date.now() + DAY);
    await launch();
    ["You are offline", /^Last updated Jan 6/].forEach(see);
    expect(loaded()).toEqual([DESCRIPTION]);
    await choose("Resolved");
    await press(cards()[0]);
    ["Settled long ago", "The newest part has not loaded."].forEach(see);
  });

  test("the filters agree, even one that was never fetched", async () => {
    resolve(addComplaint(operator, "Settled long ago"));
    addComplaint(operator);
    await launchAs(operator);
    await openTab("My Complaints");
    await setConnected(false);
    await choose("Pending");
    expect(loaded()).toEqual([DESCRIPTION]);
    await choose("Resolved");
    expect(loaded()).toEqual(["Settled long ago"]);
    see(/^Last updated Jan 6/);
  });

  test("a history that was read stays, through a newer list and a cold start", async () => {
    const { id } = addComplaint(operator);
    standIn.backend.addNote(supervisor, id, { text: "Which date?" });
    await launchAs(operator);
    await openTab("My Complaints");
    await press(cards()[0]);
    resolve({ id });
    await tap("Back");
    device.isConnected = false;
    await launch();
    await openTab("My Complaints");
    await press(cards()[0]);
    ["Resolved", "Which date?", "The newest part has not loaded."].forEach(see);
  });

  test("a complaint that one list shows to have left is gone from all", async () => {
    const { id } = addComplaint(operator);
    addComplaint(operator, "This one stays", 0);
    await launchAs(supervisor);
    await choose("All");
    await pickDay("From", new Date(2027, 0, 1));
    await tap("Last 30 days");
    standIn.backend.handOver(id, addTeam(2).supervisor.id);
    await choose("Unresolved");
    expect([...device.storage.values()].join()).not.toContain(DESCRIPTION);
    await setConnected(false);
    await choose("All");
    expect(loaded()).toEqual(["This one stays"]);
    await pickDay("From", new Date(2027, 0, 1));
    expect(loaded()).toEqual(["This one stays"]);
  });

  test("a complaint that has only left one filter is still under the others", async () => {
    const complaint = addComplaint(operator);
    await launchAs(supervisor);
    await choose("All");
    resolve(complaint);
    await choose("Unresolved");
    await setConnected(false);
    await choose("All");
    expect(cards()[0]).toHaveTextContent(/Resolved/);
  });

  test("a status seen under one filter is not undone by another's cache", async () => {
    const complaint = addComplaint(operator);
    await launchAs(supervisor);
    resolve(complaint);
    await choose("All");
    await setConnected(false);
    await choose("Unresolved");
    expect(loaded()).toEqual([]);
  });

  test("the default list stays cached and readable, however much else was loaded", async () => {
    addMany(120, "😀".repeat(980));
    await launchAs(supervisor);
    for (let day = 1; day <= 26; day++) {
      await pickDay("From", new Date(2026, 11, day));
      if (day < 3) await reachEnd();
    }
    for (const value of device.storage.values()) expect(Buffer.byteLength(value)).toBeLessThan(2e6);
    device.isConnected = false;
    await launch();
    expect(loaded()).toHaveLength(50);
    see("Connect to see older ones.");
  });
});
