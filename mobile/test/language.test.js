import { english, LANGUAGES } from "@oag/rules";

import { chooseLanguage } from "../src/store/language";
import { device } from "./fakes/device";
import {
  addComplaint,
  addTeam,
  cards,
  choose,
  DESCRIPTION,
  draftComplaint,
  field,
  fill,
  fromMenu,
  happen,
  launch,
  launchAs,
  openTab,
  see,
  seeNo,
} from "./support/app";
import { screen } from "@testing-library/react-native";

// Jest cannot run import().
for (const code of ["hi", "ta"]) {
  LANGUAGES[code].load = async () => require(`../../rules/text/${code}.js`);
}

const sentencesIn = async (code) => ({
  ...english.sentences,
  ...(await LANGUAGES[code].load()).sentences,
});

let hindi, tamil, operator;
beforeEach(async () => {
  [hindi, tamil] = await Promise.all(["hi", "ta"].map(sentencesIn));
  ({ operator } = addTeam());
});

const chosenLanguage = () => screen.getByRole("radio", { checked: true }).props.accessibilityLabel;

test.each([
  ["ta-IN", "தமிழ்"],
  ["hi-Deva-IN", "हिन्दी"],
  ["de-DE", "English"],
])("a phone set to %s starts in %s", async (tag, name) => {
  device.languages = [tag];
  await launch();
  expect(chosenLanguage()).toBe(name);
});

test("a choice beats the phone's language, and outlasts a sign-out and a restart", async () => {
  device.languages = ["hi-IN"];
  await launch();
  await choose("English");
  await launchAs(operator);
  await fromMenu("Sign out");
  await launch();
  expect(chosenLanguage()).toBe("English");
});

test("what was typed at Login stays through a change", async () => {
  await launch();
  fill({ "Employee ID": "E1" });
  await choose("தமிழ்");
  expect(screen.getByDisplayValue("E1")).toBeOnTheScreen();
  expect(screen.getByLabelText(tamil["language.label"])).toBeOnTheScreen();
});

test("a change redraws every screen, row and date, and keeps a draft", async () => {
  addComplaint(operator, "The bus came an hour late");
  await launchAs(operator);
  await openTab("My Complaints");
  await draftComplaint();
  await happen(() => chooseLanguage("hi"));
  see(hindi["common.submit"]);
  expect(screen.getByDisplayValue(DESCRIPTION)).toBeOnTheScreen();
  await openTab(hindi["tab.myComplaints"]);
  expect(cards()[0]).toHaveTextContent(/6 जन॰ 2027/);
  await openTab(hindi["tab.attendance"]);
  [hindi["punch.checkIn"], /^बुधवार/].forEach(see);
  seeNo("Check in");
});

test("a language that cannot be fetched says so, and changes nothing", async () => {
  await launch();
  jest.spyOn(LANGUAGES.ta, "load").mockRejectedValueOnce(new Error("Failed to fetch"));
  await choose("தமிழ்");
  see("Connect to get this language.");
  expect(chosenLanguage()).toBe("English");
  expect(field("Employee ID")).toBeOnTheScreen();
});
