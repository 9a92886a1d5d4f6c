import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, KeyboardAvoidingView, ScrollView, TextInput } from "react-native";

import { device, setAppState } from "./fakes/device";
import { standIn } from "./standIns/api";
import {
  addTeam,
  button,
  changePassword,
  doubleTap,
  everythingStored,
  field,
  fill,
  fromMenu,
  happen,
  launch,
  launchAs,
  MINUTE,
  PASSWORD,
  see,
  seeNo,
  setConnected,
  signIn,
  tap,
  wait,
} from "./support/app";

let operator, supervisor;
beforeEach(() => {
  ({ operator, supervisor } = addTeam());
});

describe("Login", () => {
  beforeEach(launch);

  test("empty fields get their own errors, and nothing is sent", async () => {
    fill({ "Employee ID": "  " });
    await tap("Sign in");
    see("Employee ID is required");
    see("Password is required");
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith("Password is required");
    expect(standIn.sent).toEqual([]);
  });

  test("the fields suit a password manager, and the keyboard leaves them alone", () => {
    const untouched = { autoCapitalize: "none", autoCorrect: false };
    expect(field("Employee ID").props).toMatchObject({ ...untouched, autoComplete: "username" });
    expect(field("Password").props).toMatchObject({
      ...untouched,
      autoComplete: "current-password",
    });
  });

  test("the password can be shown and hidden", async () => {
    expect(field("Password")).toHaveProp("secureTextEntry", true);
    await tap("Show password");
    expect(field("Password")).toHaveProp("secureTextEntry", false);
    await tap("Hide password");
    expect(field("Password")).toHaveProp("secureTextEntry", true);
  });

  test("Enter moves to the password, then signs in; the role picks the home", async () => {
    fill({ "Employee ID": " s1 ", Password: PASSWORD });
    fireEvent(field("Employee ID"), "submitEditing");
    expect(TextInput.prototype.focus.mock.contexts[0].props["aria-label"]).toBe("Password");
    await happen(() => fireEvent(field("Password"), "submitEditing"));
    see("Dashboard");
  });

  test("an open keyboard pads the page and scrolls the button into sight", () => {
    expect(screen.UNSAFE_getByType(KeyboardAvoidingView).props.behavior).toBe("padding");
    fireEvent(screen.getByTestId("sign-in-page"), "layout");
    expect(ScrollView.prototype.scrollToEnd).not.toHaveBeenCalled();
    device.keyboardIsOpen = true;
    fireEvent(screen.getByTestId("sign-in-page"), "layout");
    expect(ScrollView.prototype.scrollToEnd).toHaveBeenCalled();
  });

  test("one request goes out at a time", async () => {
    standIn.upset("postSignIn", { delayMs: 1000 });
    fill({ "Employee ID": "E1", Password: PASSWORD });
    await doubleTap("Sign in");
    await happen(() => fireEvent(field("Password"), "submitEditing"));
    expect(button("Sign in")).toBeBusy();
    expect(standIn.callsTo("postSignIn")).toHaveLength(1);
  });

  const WAIT = "Too many attempts. Try again in 15 minutes.";

  test.each([
    ["Invalid credentials", () => (operator.password = "another 1")],
    ["Account has no role", () => (operator.role = null)],
    ["Account disabled", () => (operator.active = false)],
    ["No connection", () => setConnected(false)],
    [
      WAIT,
      () =>
        standIn.upset("postSignIn", { refuse: "TOO_MANY_ATTEMPTS", details: { message: WAIT } }),
    ],
  ])("says %s, and keeps what was typed", async (message, arrange) => {
    await arrange();
    await signIn({ employeeCode: "E1", password: PASSWORD });
    see(message);
    expect(field("Employee ID")).toHaveDisplayValue("E1");
    expect(device.keychain.size).toBe(0);
  });

  test.each([
    ["going to the background", () => happen(() => setAppState("background"))],
    ["a minute's rest", () => wait(MINUTE)],
  ])("%s leaves the next person no password and no message", async (_name, leave) => {
    operator.active = false;
    await signIn(operator);
    await tap("Show password");
    await wait(MINUTE - 5000);
    expect(field("Password")).toHaveDisplayValue(PASSWORD);
    await leave();
    expect(field("Password")).toHaveDisplayValue("");
    expect(field("Password")).toHaveProp("secureTextEntry", true);
    seeNo("Account disabled");
  });

  test("a refusal goes once something else is typed", async () => {
    await signIn({ employeeCode: "E1", password: "wrong" });
    see("Invalid credentials");
    fill({ "Employee ID": "E2" });
    seeNo("Invalid credentials");
  });

  test("says so when the server hangs", async () => {
    standIn.upset("postSignIn", { timeOut: true });
    await signIn(operator);
    await wait(4000);
    see("The server is slow to answer.");
    await wait(11_000);
    see("No connection");
    seeNo(/slow/);
  });

  test("a phone offers no choice about staying signed in", () => seeNo("Keep me signed in"));
});

describe("Change Password", () => {
  beforeEach(async () => {
    await launchAs(supervisor);
    await fromMenu("Change Password");
  });

  test.each([
    ["short 1", "New password must be at least 8 characters"],
    [`${"x".repeat(64)}1`, "New password must be at most 64 characters"],
    ["only letters", "New password needs at least one letter and one digit"],
    [PASSWORD, "New password must differ from the current one"],
  ])("refuses %s", async (password, message) => {
    await changePassword(PASSWORD, password);
    see(message);
    expect(standIn.callsTo("postPassword")).toEqual([]);
  });

  test("a wrong current password is a field error, and signs nobody out", async () => {
    await changePassword("wrong", "new secret 2");
    see("Current password is wrong");
    expect(field("Current password")).toHaveProp("aria-invalid", true);
    await tap("Back");
    see("Dashboard");
  });

  test("is blocked offline", async () => {
    await setConnected(false);
    see("You are offline. Connect to send this.");
    await changePassword(PASSWORD, "new secret 2");
    await happen(() => fireEvent(field("Confirm new password"), "submitEditing"));
    expect(standIn.callsTo("postPassword")).toEqual([]);
  });

  test("a mismatch goes when either field mends it", async () => {
    await changePassword(PASSWORD, "new secret 1", "new secret 2");
    see("Passwords do not match");
    fill({ "New password": "new secret 2" });
    seeNo("Passwords do not match");
  });

  test("a change whose answer is lost is found out", async () => {
    standIn.upset("postPassword", { loseAnswer: true });
    await changePassword(PASSWORD, "new secret 2");
    see("Password changed");
    expect(standIn.callsTo("postPassword")).toHaveLength(1);
  });

  test("until then it may have changed, and no password is stored", async () => {
    standIn.upset("postPassword", { loseAnswer: true });
    standIn.upset("getSubmission", { timeOut: true });
    await changePassword(PASSWORD, "new secret 2");
    see(/may have changed/);
    expect(everythingStored()).not.toMatch(/secret|horse/);
    await launch();
    see("Password changed");
  });

  test("an edited retry says that the first try is the one that counts", async () => {
    standIn.upset("postPassword", { arriveAfterMs: 1000 });
    await changePassword(PASSWORD, "new secret 2");
    see(/^Not sent/);
    await wait(1000);
    await changePassword(PASSWORD, "new secret 3");
    see("Your password was changed by an earlier try");
    expect(supervisor.password).toBe("new secret 2");
  });

  test("a retry after a lost request with a wrong current password is no success", async () => {
    standIn.upset("postPassword", { timeOut: true });
    await changePassword("wrong", "new secret 2");
    await wait(15_000);
    await tap("Save");
    see("Current password is wrong");
    seeNo("Password changed");
  });
});

describe("A password that was handed out", () => {
  test.each(["operator", "supervisor"])(
    "has a link on the %s's home until it is changed",
    async (role) => {
      const user = Object.assign({ operator, supervisor }[role], { passwordIsTemporary: true });
      await launchAs(user);
      await tap("Choose your own password");
      await changePassword(PASSWORD, "new secret 2");
      see("Password changed");
      seeNo("Choose your own password");
    },
  );
});
