import NetInfo from "@react-native-community/netinfo";
import { screen } from "@testing-library/react-native";

import { device } from "./fakes/device";
import { cameraResult } from "./fakes/imagePicker";
import { standIn } from "./standIns/api";
import {
  addComplaint,
  addPunch,
  addTeam,
  button,
  cards,
  choose,
  comeToFront,
  DESCRIPTION,
  draftComplaint,
  everythingStored,
  field,
  fill,
  fromMenu,
  launch,
  launchAs,
  MINUTE,
  openTab,
  press,
  pullToRefresh,
  punch,
  see,
  seeNo,
  setConnected,
  signIn,
  startApp,
  tap,
  wait,
} from "./support/app";

let operator, supervisor;
beforeEach(() => {
  ({ operator, supervisor } = addTeam());
});

function expectSignedOut(notice) {
  expect(button("Sign in")).toBeEnabled();
  expect(screen.queryAllByRole("alert").map(({ children }) => children[0])).toEqual(
    notice ? [notice] : [],
  );
  expect(device.keychain.size).toBe(0);
  expect(device.storage.size).toBe(0);
}

describe("A kept token", () => {
  beforeEach(() => launchAs(operator));

  test("is in the keychain and nowhere else", () => {
    const { token } = JSON.parse([...device.keychain.values()][0]);
    expect(standIn.backend.callerOf(token)).toBe(operator);
    expect(everythingStored()).toContain(operator.name);
    expect(everythingStored()).not.toContain(token);
    expect(everythingStored()).not.toContain(operator.password);
  });

  test("opens the home with no Login and no network, then refreshes the profile", async () => {
    operator.department = "Stores";
    standIn.upset("getMe", { delayMs: 5000 });
    standIn.upset("getToday", { delayMs: 5000 });
    startApp();
    seeNo("Sign in");
    await wait();
    ["Assembly", "Not Started"].forEach(see);
    await wait(5000);
    see("Stores");
  });

  test("opens the home offline", async () => {
    device.isConnected = false;
    await launch();
    ["Test operator 1", "Not Started", /^You are offline/].forEach(see);
  });

  test("is dropped after a reinstall, which leaves the keychain behind", async () => {
    device.storage.clear();
    await launch();
    expectSignedOut();
  });

  test("outlasts a storage that cannot be read or written", async () => {
    device.storageFails = true;
    await launch();
    await punch("Check in");
    ["Test operator 1", "In Progress"].forEach(see);
  });

  test("from release 1.0.0 still works, and that release's cache is deleted", async () => {
    device.storage = new Map([
      ["oag.signedIn", "yes"],
      ["oag.lists", DESCRIPTION],
    ]);
    await launch();
    see("Not Started");
    expect(everythingStored()).not.toContain(DESCRIPTION);
  });

  test("outlasts a damaged cache", async () => {
    for (const key of device.storage.keys()) device.storage.set(key, "{");
    await launch();
    see("Not Started");
  });

  test.each(["locked", "stuck"])("waits behind Login while the keychain is %s", async (state) => {
    device.keychainState = state;
    await launch();
    await wait(3000);
    see("Sign in");
    device.keychainState = "open";
    await comeToFront();
    see("Test operator 1");
  });

  test("does not return once someone else has signed in past a locked keychain", async () => {
    device.keychainState = "locked";
    await launchAs(supervisor);
    device.keychainState = "open";
    await comeToFront();
    see("Dashboard");
    await launch();
    expectSignedOut();
  });
});

describe("The end of a session", () => {
  test("a 401 on several calls shows Session expired once", async () => {
    await launchAs(operator);
    standIn.backend.endSessions(operator);
    await pullToRefresh("workday-page");
    expectSignedOut("Session expired");
  });

  test("a 401 in a dialog that cannot be dismissed still leads to Login", async () => {
    await launchAs(operator);
    standIn.upset("postPunch", { refuse: "SESSION_EXPIRED" });
    await punch("Check in");
    await wait(5 * MINUTE);
    see("Session expired");
    await signIn(operator);
    ["Not Started", /^Not sent/].forEach(see);
  });

  test("a disabled account lands on Login with its own message", async () => {
    await launchAs(supervisor);
    operator.active = supervisor.active = false;
    await comeToFront();
    expectSignedOut("Account disabled");
  });

  test.each([{ timeOut: true }, { refuse: "INTERNAL" }, { refuse: "UNAVAILABLE" }])(
    "%j signs nobody out",
    async (fault) => {
      await launchAs(operator);
      standIn.upset("getToday", fault, fault);
      standIn.upset("getMe", fault);
      await pullToRefresh("workday-page");
      await wait(15_000);
      see(/Last updated/);
      expect(device.keychain.size).toBe(1);
    },
  );

  test("late answers to the last person neither end nor fill the next one's session", async () => {
    addPunch(operator, "checkIn");
    await launchAs(operator);
    standIn.upset("getToday", { delayMs: 5000 });
    standIn.upset("getMe", { delayMs: 5000 }, { refuse: "SESSION_EXPIRED", delayMs: 5000 });
    await pullToRefresh("workday-page");
    standIn.upset("getToday", { delayMs: 5000 });
    await comeToFront();
    await fromMenu("Sign out");
    await signIn(addTeam(2).operator);
    await wait(5000);
    ["Test operator 2", "Not Started"].forEach(see);
    expect(everythingStored()).not.toMatch(/Test operator 1|Gate 1/);
  });

  test("signing out ends the token on the server", async () => {
    await launchAs(operator);
    const { token } = JSON.parse([...device.keychain.values()][0]);
    await fromMenu("Sign out");
    expectSignedOut();
    expect(() => standIn.backend.callerOf(token)).toThrow("Session expired");
  });

  test("signing out offline leaves the next person nothing", async () => {
    addComplaint(operator);
    await launchAs(operator);
    await draftComplaint("OTHER", "A private draft");
    await openTab("My Complaints");
    await choose("Pending");
    device.pendingCameraResult = cameraResult();
    await setConnected(false);
    await fromMenu("Sign out");
    await tap("Sign out anyway");
    expectSignedOut();
    expect(device.files.size).toBe(0);

    await setConnected(true);
    await signIn(addTeam(2).operator);
    await setConnected(false);
    await openTab("My Complaints");
    seeNo(DESCRIPTION);
    expect(screen.getByRole("radio", { name: "All" })).toBeChecked();
    await openTab("New Complaint");
    expect(field("Description")).toHaveDisplayValue("");
  });

  test("a remark that was never saved is wiped too", async () => {
    addComplaint(operator);
    await launchAs(supervisor);
    await press(cards()[0]);
    fill({ Remark: "A private thought" });
    await tap("Cancel");
    await fromMenu("Sign out");
    await tap("Sign out anyway");
    await signIn(supervisor);
    await press(cards()[0]);
    expect(field("Remark")).toHaveDisplayValue("");
  });

  test("a cache that could not be wiped is not shown to the next person", async () => {
    addComplaint(operator);
    await launchAs(supervisor);
    device.storageFails = true;
    await fromMenu("Sign out");
    device.storageFails = false;
    const left = new Map(device.storage);
    await signIn(addTeam(2).supervisor);
    left.forEach((value, key) => device.storage.set(key, value));
    device.isConnected = false;
    await launch();
    expect(everythingStored()).toContain(DESCRIPTION);
    see("Dashboard");
    seeNo(DESCRIPTION);
  });

  test("a token that could not be deleted does not sign anyone in", async () => {
    await launchAs(operator);
    device.keychainState = "locked";
    await fromMenu("Sign out");
    device.keychainState = "open";
    await launch();
    expectSignedOut();
  });
});

describe("The connection", () => {
  test("counts as up while unknown or without internet, and no outside host is probed", async () => {
    await launchAs(operator);
    seeNo(/offline/);
    expect(NetInfo.configure.mock.calls[0][0].reachabilityShouldRun()).toBe(false);
  });

  test("is read again on foreground, since changes in the background are missed", async () => {
    await launchAs(operator);
    device.isConnected = false;
    await comeToFront();
    see(/^You are offline/);
  });
});
