// Drives the real controller and machine through random orders of taps, results and time.
import * as fc from "fast-check";

import { EVIDENCE_MAX_AGE_MS } from "../constants/evidence";
import { takePhoto } from "../device/camera";
import { readFix } from "../device/location";
import { canConfirm } from "../utils/captureMachine";
import { punching } from "./attendance";
import { createCapture } from "./capture";

jest.mock("../device/camera", () => ({
  askCameraAccess: async () => "granted",
  takePhoto: jest.fn(),
}));
jest.mock("../device/location", () => ({ readFix: jest.fn() }));
jest.mock("./attendance", () => ({ punching: {}, slotOf: () => "slot" }));

const event = fc.oneof(
  { weight: 5, arbitrary: fc.constantFrom("shoot", "confirm", "fixArrives", "photoArrives") },
  { weight: 2, arbitrary: fc.constantFrom("locate", "fixFails", "cancelPhoto", "cameraFails") },
  { weight: 2, arbitrary: fc.constantFrom("sendFails", "sendFails", "sendSucceeds", "refused") },
  { weight: 1, arbitrary: fc.constantFrom("minutesPass", "phoneSleeps") },
);

/** Calls to `mock` stay open until the test settles them. */
function holdCalls(mock) {
  const open = [];
  mock.mockImplementation(() => new Promise((resolve, reject) => open.push({ resolve, reject })));
  return open;
}

async function play(steps) {
  const send = jest.fn();
  punching.submit = send;
  const [fixes, photos, requests] = [readFix, takePhoto, send].map(holdCalls);
  const capture = createCapture({ kind: "checkIn", date: "2027-01-06" });
  const close = capture.open();
  let saved = false;

  // Each piece of evidence carries its own time, so that what is sent can be dated.
  const actions = {
    ...capture,
    fixArrives: () => fixes.pop()?.resolve({ value: { lat: Date.now(), takenAt: Date.now() } }),
    fixFails: () => fixes.pop()?.resolve({ failure: "timeout" }),
    photoArrives: () => photos.pop()?.resolve({ base64: Date.now(), takenAt: Date.now() }),
    cancelPhoto: () => photos.pop()?.resolve(null),
    cameraFails: () => photos.pop()?.reject(new Error("No camera")),
    sendFails: () => requests.pop()?.resolve({ phase: "NOT_SENT" }),
    refused: () => requests.pop()?.resolve({ phase: "REFUSED", error: { code: "WRONG_STATE" } }),
    sendSucceeds() {
      saved ||= requests.length > 0;
      requests.pop()?.resolve({ phase: "SAVED" });
    },
    minutesPass: () => jest.advanceTimersByTime(2 * 60_000),
    phoneSleeps: () => jest.setSystemTime(Date.now() + 4 * 60_000),
  };

  for (const [name, settle] of steps) {
    const [sentBefore, savedBefore] = [send.mock.calls.length, saved];
    actions[name]();
    if (settle) await jest.advanceTimersByTimeAsync(0);

    const { machine } = capture.store.getState();
    if (canConfirm(machine)) {
      expect([machine.location.value?.lat, machine.photo.value?.base64]).not.toContain(undefined);
      expect(requests).toHaveLength(0);
    }
    expect(requests.length).toBeLessThanOrEqual(1);
    expect(photos.length).toBeLessThanOrEqual(1);
    if (machine.phase === "saved") expect(saved).toBe(true);
    for (const [{ lat, photo }] of send.mock.calls.slice(sentBefore)) {
      expect(savedBefore).toBe(false);
      expect(Date.now() - Math.min(lat, photo)).toBeLessThanOrEqual(EVIDENCE_MAX_AGE_MS);
    }
  }
  close();
  return send.mock.calls.length;
}

test("Confirm needs both pieces of evidence, fresh, and one request at most is in flight", async () => {
  jest.useFakeTimers();
  let sent = 0;
  const step = fc.tuple(event, fc.constantFrom(true, true, false));
  await fc.assert(
    fc.asyncProperty(fc.array(step, { minLength: 30, maxLength: 60 }), async (steps) => {
      sent += await play(steps);
    }),
    { seed: 4, numRuns: 400 },
  );
  expect(sent).toBeGreaterThan(100);
});
