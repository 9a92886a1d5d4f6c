import { fireEvent, screen } from "@testing-library/react-native";
import { AccessibilityInfo, KeyboardAvoidingView, ScrollView, TextInput } from "react-native";

import { device } from "./fakes/device";
import { standIn } from "./standIns/api";
import {
  addTeam,
  button,
  changePassword,
  doubleTap,
  field,
  fill,
  fromMenu,
  happen,
  launch,
  launchAs,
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
    expect(screen.queryAllByRole("tab")).toEqual([]);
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
    see("You are offline. Connect to change your password.");
    await changePassword(PASSWORD, "new secret 2");
    await happen(() => fireEvent(field("Confirm new password"), "submitEditing"));
    expect(standIn.callsTo("postPassword")).toEqual([]);
  });

  test("a retry after a lost answer finds the change made", async () => {
    standIn.upset("postPassword", { loseAnswer: true });
    await changePassword(PASSWORD, "new secret 2");
    see("No connection");
    await tap("Save");
    see("Password changed");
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
