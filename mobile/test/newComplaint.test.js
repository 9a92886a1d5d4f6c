import { Picker } from "@react-native-picker/picker";
import { screen } from "@testing-library/react-native";
import { Children } from "react";

import { standIn, TIMEOUT_MS } from "./standIns/api";
import {
  addTeam,
  button,
  comeToFront,
  DESCRIPTION,
  doubleTap,
  draftComplaint,
  field,
  fill,
  launch,
  launchAs,
  openTab,
  see,
  setConnected,
  signIn,
  tap,
  wait,
} from "./support/app";

let operator;
beforeEach(async () => {
  ({ operator } = addTeam());
  await launchAs(operator);
  await openTab("My Complaints");
  await draftComplaint();
});

const keysSent = () => standIn.callsTo("postComplaint").map(([, key]) => key);

test("the picker has an empty row and then the six types", () => {
  const rows = Children.toArray(screen.UNSAFE_getByType(Picker).props.children);
  expect(rows.map(({ props }) => props.label).join()).toBe(
    "Select…,Salary,Over Time,Conveyance,Accommodation,Customer Issue,Other",
  );
});

test.each([
  ["  😀😀😀😀😀  ", "5/1000", "Description must be at least 10 characters"],
  ["\u200B".repeat(10), "10/1000", "Description is required"],
  ["x".repeat(1001), "1001/1000", "Description must be at most 1000 characters"],
])("the counter counts as the server does (%#)", async (text, counter, error) => {
  fill({ Description: text });
  see(counter);
  await tap("Submit");
  see(error);
  expect(field("Description")).toHaveDisplayValue(text);
});

test("offline, Submit is disabled under a banner", async () => {
  await setConnected(false);
  see("You are offline. Connect to send this.");
  expect(button("Submit")).toBeDisabled();
});

test("a double tap files once, and the complaint is listed even offline", async () => {
  await doubleTap("Submit");
  expect(keysSent()).toHaveLength(1);
  await setConnected(false);
  await openTab("My Complaints");
  see(DESCRIPTION);
});

test("a draft outlasts a restart and the end of a session", async () => {
  await launch();
  await openTab("New Complaint");
  standIn.backend.endSessions(operator);
  await tap("Submit");
  see("Session expired");
  await signIn(operator);
  await openTab("New Complaint");
  await tap("Submit");
  expect(standIn.backend.complaints).toMatchObject([{ type: "SALARY", description: DESCRIPTION }]);
});

test("someone who leaves a slow Submit is told on another tab that it was not sent", async () => {
  standIn.upset("postComplaint", { timeOut: true });
  await tap("Submit");
  await openTab("Attendance");
  await wait(TIMEOUT_MS);
  see(/^Not sent/);
  await openTab("New Complaint");
  expect(field("Description")).toHaveDisplayValue(DESCRIPTION);
});

describe("A complaint that is saved, with all its answers lost,", () => {
  const EARLIER = "Your earlier complaint got through";
  const loseLookUp = () => standIn.upset("getSubmission", { loseAnswer: true });

  beforeEach(async () => {
    standIn.upset("postComplaint", { loseAnswer: true });
    loseLookUp();
    await tap("Submit");
    see(/^Not known yet/);
    expect(field("Description")).toHaveDisplayValue(DESCRIPTION);
  });

  function expectOneComplaint(words, description) {
    see(words);
    expect(field("Description")).toHaveDisplayValue(description);
    expect(standIn.backend.complaints).toHaveLength(1);
  }

  test("becomes a success by itself", async () => {
    await comeToFront();
    expectOneComplaint("Complaint submitted", "");
    expect(keysSent()).toHaveLength(1);
  });

  test("is not filed again for a full stop", async () => {
    fill({ Description: `${DESCRIPTION}.` });
    await tap("Submit");
    expectOneComplaint(EARLIER, "");
  });

  test("nor when it is typed again after a restart", async () => {
    loseLookUp();
    await launch();
    await draftComplaint("SALARY", DESCRIPTION.toLowerCase());
    await tap("Submit");
    expectOneComplaint(EARLIER, "");
  });

  test("does not swallow another complaint that was typed over it", async () => {
    await draftComplaint("CONVEYANCE", "The bus was late again");
    await tap("Submit");
    expectOneComplaint(EARLIER, "The bus was late again");
    see("What is here now is different, and has not been sent.");
    await tap("Submit");
    see("Complaint submitted");
    expect(standIn.backend.complaints).toHaveLength(2);
  });
});

test("a changed draft gets a new key, and so does the same complaint made again", async () => {
  standIn.upset("postComplaint", { refuse: "NO_SUPERVISOR" });
  await tap("Submit");
  see(/no supervisor yet/);
  for (let times = 0; times < 2; times++) {
    await draftComplaint("OTHER");
    await tap("Submit");
  }
  expect(new Set(keysSent()).size).toBe(3);
  expect(standIn.backend.complaints).toHaveLength(2);
});
