import { screen } from "@testing-library/react-native";

import { device } from "./fakes/device";
import { all, openDay, part, tick, withPlant } from "./support/days";
import {
  fill,
  fromMenu,
  launch,
  launchAs,
  loseAnswerTo,
  openTab,
  press,
  see,
  seeNo,
  setConnected,
  signIn,
  tap,
} from "./support/liveApp";

// It is about noon at every site.
const DAY_SHIFT = "08:00-17:00";

const server = withPlant({
  A: [DAY_SHIFT, DAY_SHIFT, "15:00-23:00", DAY_SHIFT],
  B: [],
  C: [DAY_SHIFT],
  D: [DAY_SHIFT],
  E: [DAY_SHIFT],
});

const tiles = () => screen.queryAllByRole("checkbox").map(({ props }) => props.accessibilityLabel);
const names = () => screen.queryAllByText(/^Operator 0/).map(({ props }) => props.children);

describe("Team", () => {
  test("counts, filters and searches, the missing first, and steps to other dates", async () => {
    const [first, fourth] = [await server.elsewhere("A1"), await server.elsewhere("A4")];
    await first.punch("check-in", { mocked: true });
    await (
      await server.elsewhere("AS")
    ).decide(await fourth.correct({ date: fourth.today, kind: "LEAVE" }), { status: "APPROVED" });
    await launchAs(server.person("AS"));
    await openTab("Team");
    expect(tiles()).toEqual(["Missing: 1", "Due later: 1", "At work: 1", "Off or on leave: 1"]);
    expect(names()).toEqual(["Operator 02", "Operator 03", "Operator 01", "Operator 04"]);
    expect(all("small-photo")).toHaveLength(1);

    await tick("At work: 1");
    expect(part("member-card")).toHaveTextContent(/Operator 01.*Late \d h.*Simulated location/);
    fill({ "Search by name or ID": "a2" });
    see("Nobody matches");
    await tick("At work: 1");
    expect(names()).toEqual(["Operator 02"]);

    await tap("Clear search");
    await tick("At work: 1");
    await tap("Previous day");
    expect(tiles()).toEqual(["Missing: 4"]);
    expect(names()).toHaveLength(4);
    await tap("Back to today");
    expect(names()).toEqual(["Operator 01"]);
  });

  test("tells failed, empty and offline apart", async () => {
    await launchAs(server.person("BS"));
    loseAnswerTo(/^get \/team/);
    await openTab("Team");
    see("Could not load this");
    seeNo("Nobody in your team on this day");
    await tap("Try again");
    see("Nobody in your team on this day");

    await setConnected(false);
    see(/^Last updated/);
    await tap("Previous day");
    see("Connect to see this.");
    await tap("Back to today");
    see("Nobody in your team on this day");
  });
});

describe("Photos", () => {
  test("are tried again at a tap, are never stored, and end with the session", async () => {
    await (await server.elsewhere("C1")).punch("check-in");
    const supervisor = server.person("CS");
    const openFirstMember = () => openTab("Team").then(() => press(part("member-card")));
    await launchAs(supervisor);
    await openTab("Team");
    loseAnswerTo(/^get \/photos/);
    await press(part("member-card"));
    await tap(/Photo not loaded/);
    expect(part("punch-photo").props).toMatchObject({
      source: [{ uri: expect.stringMatching(/^data:image\/jpeg;base64,\/9j\//) }],
      cachePolicy: "none",
    });
    const stored = JSON.stringify([...device.storage]);
    expect(stored).toContain("Gate 1");
    expect(stored).not.toContain("/9j/");

    await tap("Back");
    await fromMenu("Sign out");
    await signIn(supervisor);
    loseAnswerTo(/^get \/photos/);
    loseAnswerTo(/^get \/photos\//);
    await openFirstMember();
    see("Photo not loaded");
  });
});

describe("An operator's days", () => {
  test("lead from Attendance to the month and a day, also offline after a restart", async () => {
    const operator = await server.elsewhere("D1");
    await operator.punch("check-in");
    await launchAs(server.person("D1"));
    await tap("See the month");
    await tap(/: At work$/);
    ["Gate 1", "This day can be corrected after the check-out, or once it closes"].forEach(see);
    seeNo("Ask for a correction");

    await setConnected(false);
    await launch();
    await tap("See the month");
    see(/^Last updated/);
    await tap(/: At work$/);
    ["Gate 1", "Photo not loaded"].forEach(see);
    await setConnected(true);
    expect(all("punch-photo")).toHaveLength(1);
  });

  test("a complaint about a day starts with its date", async () => {
    const { yesterday } = await server.elsewhere("E1");
    await launchAs(server.person("E1"));
    await openDay(yesterday);
    await tap("Complain about this day");
    expect(screen.getByRole("tab", { name: "New Complaint" })).toBeSelected();
    see(new RegExp(`\\b${Number(yesterday.slice(8))}\\b.*${yesterday.slice(0, 4)}`));
  });
});
