import { Picker } from "@react-native-picker/picker";
import { screen } from "@testing-library/react-native";
import { Children } from "react";

import { standIn } from "./standIns/api";
import {
  addTeam,
  button,
  DESCRIPTION,
  doubleTap,
  draftComplaint,
  field,
  fill,
  launchAs,
  openTab,
  see,
  seeNo,
  setConnected,
  tap,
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
  see("You are offline. Connect to submit a complaint.");
  expect(button("Submit")).toBeDisabled();
});

test("a double tap files once, and the complaint is listed even offline", async () => {
  await doubleTap("Submit");
  expect(keysSent()).toHaveLength(1);
  await setConnected(false);
  await openTab("My Complaints");
  see(DESCRIPTION);
});

test("a failed submit keeps the draft, and a retry files it once", async () => {
  standIn.upset("postComplaint", { loseAnswer: true }, { loseAnswer: true });
  await tap("Submit");
  see("No connection");
  seeNo("Complaint submitted");
  expect(field("Description")).toHaveDisplayValue(DESCRIPTION);
  await tap("Submit");
  see("Complaint submitted");
  expect(standIn.backend.complaints).toHaveLength(1);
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
