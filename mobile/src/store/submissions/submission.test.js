// Drives the submit mechanism through random orders of taps, edits, losses and restarts.
import { message } from "@oag/rules";
import NetInfo from "@react-native-community/netinfo";
import * as fc from "fast-check";

import { device, resetDevice, setAppState } from "../../../test/fakes/device";
import { ApiError } from "../../api/ApiError";
import { getSubmission } from "../../api/calls/account";
import { switchAccount } from "../account";
import { trackConnection } from "../connection";
import { loadUnsentWork } from "../unsentWork";
import { defineSubmission, PHASE } from ".";
import { resumeSubmissions, trackSubmissions } from "./settling";

jest.mock("../../api/calls/account", () => ({ getSubmission: jest.fn() }));

const HOUR = 60 * 60_000;
const failure = (code, status) => new ApiError({ code }, status);
const pass = (ms = 0) => jest.advanceTimersByTimeAsync(ms);

/** A network that holds every request and answer until the test moves or loses it. */
function createWorld() {
  const world = { saved: new Map(), requests: [], waiting: [], posts: 0, successes: [] };
  world.call = (serve) =>
    new Promise((resolve, reject) => {
      const call = { resolve, reject };
      world.waiting.push(call);
      world.requests.push(() => (call.answer = serve()));
    });

  world.post = (input, key) => {
    world.posts += 1;
    return world.call(() => {
      // Validation comes before the key is looked at.
      if (input.isBad) return failure("INVALID_INPUT", 400);
      if (!world.saved.has(key)) world.saved.set(key, input);
      const first = world.saved.get(key);
      return first.secret === input.secret ? first : failure("KEY_REUSED", 409);
    });
  };

  world.lookUp = (key) =>
    world.call(() => ({ saved: world.saved.has(key), record: world.saved.get(key) ?? null }));
  return world;
}

const take = (list, index) => list.splice(index % list.length, 1)[0];

function answer(call) {
  if (call?.answer instanceof Error) call.reject(call.answer);
  else if (call?.answer) call.resolve(call.answer);
  else call?.reject(failure("NO_CONNECTION"));
}

async function start() {
  switchAccount("writer");
  await loadUnsentWork();
  resumeSubmissions();
}

function setConnected(isConnected) {
  device.isConnected = isConnected;
  return NetInfo.refresh();
}

/** One person tries to save one thing, and stops once told that it is saved. */
async function play(steps) {
  resetDevice();
  const stops = [trackConnection(), trackSubmissions()];
  const world = createWorld();
  let [input, lastSent, taps] = [{ secret: "secret 0" }, null, 0];
  getSubmission.mockImplementation(world.lookUp);
  const submission = defineSubmission({
    name: "thing",
    label: message("common.save"),
    send: (sent, key) => world.post((lastSent = sent), key),
    onSaved: (record, { edited }) => world.successes.push({ record, edited, lastSent }),
    success: () => message("common.save"),
  });
  await start();

  const actions = {
    tap() {
      taps += 1;
      if (world.successes.length === 0) submission.submit(input);
    },
    edit: (number) => (input = { secret: `secret ${number}` }),
    editBadly: () => (input = { secret: "secret", isBad: true }),
    requestArrives: (index) => take(world.requests, index)?.(),
    requestIsLost: (index) => take(world.requests, index),
    answerArrives: (index) => answer(take(world.waiting, index)),
    answerIsLost: (index) => take(world.waiting, index)?.reject(failure("NO_CONNECTION")),
    proxyGivesUp: (index) => take(world.waiting, index)?.reject(failure("UNAVAILABLE", 504)),
    restart() {
      world.waiting = [];
      return start();
    },
    foreground: () => setAppState("active"),
    goOffline: () => setConnected(false),
    goOnline: () => setConnected(true),
    timePasses: () => pass(20_000),
  };

  for (const [name, number] of steps) {
    await actions[name](number);
    await pass();
    expect([...device.storage.values()].join()).not.toContain("secret");
  }

  // The signal returns, and nobody taps again.
  const postsBefore = world.posts;
  await setConnected(true);
  for (let round = 0; round < 4; round += 1) {
    world.requests.splice(0).forEach((arrive) => arrive());
    world.waiting.splice(0).forEach(answer);
    await pass(HOUR / 12);
  }
  stops.forEach((stop) => stop());

  expect(world.posts).toBe(postsBefore);
  expect(world.posts).toBeLessThanOrEqual(taps);
  expect(world.saved.size).toBeLessThanOrEqual(1);
  expect(world.successes.map(({ record }) => record)).toEqual([...world.saved.values()]);
  const [success] = world.successes;
  if (success && !success.edited) expect(success.record).toEqual(success.lastSent);
  const ends = success ? [PHASE.IDLE] : [PHASE.IDLE, PHASE.NOT_SENT, PHASE.REFUSED];
  expect(ends).toContain(submission.stateOf().phase);
  return success ? `saved${success.edited ? " an earlier try" : ""}` : submission.stateOf().phase;
}

const weighted = (weight, ...names) => ({ weight, arbitrary: fc.constantFrom(...names) });
const event = fc.oneof(
  weighted(8, "tap", "tap", "edit", "answerIsLost"),
  weighted(6, "requestArrives", "requestIsLost", "answerArrives"),
  weighted(4, "restart", "foreground", "timePasses", "proxyGivesUp", "editBadly"),
  weighted(1, "goOffline", "goOnline"),
);

test("no loss, retry, edit or restart gives a duplicate, a false success or a lasting false failure", async () => {
  jest.useFakeTimers();
  const endings = new Set();
  const steps = fc.array(fc.tuple(event, fc.nat(3)), { maxLength: 30, size: "max" });
  await fc.assert(
    fc.asyncProperty(steps, async (each) => void endings.add(await play(each))),
    { seed: 12, numRuns: 600 },
  );
  expect([...endings]).toEqual(
    expect.arrayContaining(["saved", "saved an earlier try", PHASE.NOT_SENT, PHASE.REFUSED]),
  );
});
