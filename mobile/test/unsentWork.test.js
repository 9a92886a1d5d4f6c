// Drafts, and submissions whose outcome is not known, across restarts and sessions.
import { device } from "./fakes/device";
import { standIn } from "./standIns/api";
import {
  addTeam,
  button,
  changePassword,
  comeToFront,
  DAY,
  DESCRIPTION,
  draftComplaint,
  everythingStored,
  field,
  fromMenu,
  launch,
  launchAs,
  openTab,
  PASSWORD,
  see,
  seeNo,
  setConnected,
  signIn,
  tap,
  wait,
} from "./support/app";

let operator, supervisor;
beforeEach(async () => {
  ({ operator, supervisor } = addTeam());
  await launchAs(operator);
});

async function expireSession() {
  standIn.backend.endSessions(operator);
  await comeToFront();
  see("Session expired");
}

describe("A draft", () => {
  beforeEach(() => draftComplaint());

  async function expectDraft(text) {
    await openTab("New Complaint");
    expect(field("Description")).toHaveDisplayValue(text);
  }

  test("outlasts a session that ends at Submit, and a restart", async () => {
    standIn.backend.endSessions(operator);
    await tap("Submit");
    see("Session expired");
    await launchAs(operator);
    await expectDraft(DESCRIPTION);
    await tap("Submit");
    expect(standIn.backend.complaints).toHaveLength(1);
    await launch();
    await expectDraft("");
  });

  test.each([
    ["someone else signs in", () => expireSession().then(() => signIn(supervisor))],
    ["the account is disabled", () => [(operator.active = false), comeToFront()][1]],
    [
      "Login finds the account disabled",
      async () => {
        await expireSession();
        operator.active = false;
        await signIn(operator);
      },
    ],
    [
      "seven days pass, even with nobody signed in",
      async () => {
        await expireSession();
        jest.setSystemTime(Date.now() + 7 * DAY);
        await launch();
      },
    ],
  ])("is deleted when %s", async (_name, arrange) => {
    expect(everythingStored()).toContain(DESCRIPTION);
    await arrange();
    expect(everythingStored()).not.toContain(DESCRIPTION);
  });

  test("makes Sign out ask first", async () => {
    await fromMenu("Sign out");
    await tap("Cancel");
    await expectDraft(DESCRIPTION);
    await fromMenu("Sign out");
    await tap("Sign out anyway");
    expect(device.storage.size).toBe(0);
  });
});

describe("When the server hangs", () => {
  async function sendAndLeave(fault) {
    standIn.upset("postPassword", fault);
    await fromMenu("Change Password");
    await changePassword(PASSWORD, "new secret 2");
    await wait(4000);
    see(/slow to answer. You can leave/);
    await tap("Back");
    expect(button("Check in")).toBeEnabled();
    see(/^Not known yet/);
  }

  test("the screen can be left, and a success follows the person", async () => {
    await sendAndLeave({ delayMs: 6000 });
    await wait(2000);
    see("Password changed");
    seeNo(/^Not known yet/);
  });

  test("so does a refusal, until it is closed", async () => {
    await sendAndLeave({ delayMs: 6000, refuse: "TOO_MANY_ATTEMPTS" });
    await wait(2000);
    see("Too many attempts");
    await tap("Close");
    seeNo("Too many attempts");
  });

  test("an unknown outcome makes Sign out ask, and settles on reconnecting", async () => {
    await sendAndLeave({ timeOut: true });
    await setConnected(false);
    await wait(60_000);
    await fromMenu("Sign out");
    see(/Signing out deletes it/);
    await tap("Cancel");
    see(/^Not known yet/);
    await setConnected(true);
    see(/^Not sent/);
    expect(standIn.callsTo("postPassword")).toHaveLength(1);
  });
});
