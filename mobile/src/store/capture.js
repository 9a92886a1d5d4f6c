// Runs the device and the server for one capture dialog, and feeds the results to its machine.
import { ERROR } from "@oag/rules";
import { createStore } from "zustand";

import { ACCESS, FAILURE, FIXABLE_IN_SETTINGS, GIVES_POSITION } from "../constants/evidence";
import { askCameraAccess, checkCameraAccess, takePhoto } from "../device/camera";
import { onForeground } from "../device/foreground";
import { askLocationAccess, checkLocationAccess } from "../device/gps";
import { readFix } from "../device/location";
import { createPromptQueue } from "../device/promptQueue";
import { resolveAddress } from "../device/resolveAddress";
import { advanceCapture, startCapture } from "../utils/captureMachine";
import { withTimeout } from "../utils/withTimeout";
import { punching, slotOf } from "./attendance";
import { isOnline } from "./connection";
import { whileCameraIsOpen } from "./interruptedCapture";
import { PHASE } from "./submissions";

const ADDRESS_TIMEOUT_MS = 4000;
const EXPIRY_CHECK_MS = 1000;

const failureOf = (error) => ({ failure: error?.failure ?? FAILURE.UNAVAILABLE });

function phaseAfter({ phase, error }) {
  if (phase === PHASE.SAVED) return "saved";
  return error?.code === ERROR.WRONG_STATE ? "refused" : "collecting";
}

/** `punch` is `{kind, date}`. `photoStep` is what an interrupted dialog left of its photo. */
export function createCapture(punch, photoStep) {
  const store = createStore(() => ({ machine: startCapture(photoStep), viewfinder: null }));
  const machine = () => store.getState().machine;
  const inTurn = createPromptQueue();
  let isOpen = false;
  let locationAccess = null;
  let cameraClosed = Promise.resolve();

  /** Returns whether the machine took the event. */
  function dispatch(event) {
    const before = machine();
    const after = isOpen ? advanceCapture(before, { ...event, now: Date.now() }) : before;
    if (after === before) return false;
    store.setState({ machine: after });
    if (after.location.failure === FAILURE.EXPIRED) locate();
    return true;
  }

  async function runStep(step, gather) {
    if (!dispatch({ type: "begin", step })) return null;
    const { attempt } = machine()[step];
    const result = await gather().catch(failureOf);
    dispatch({ type: "finish", step, attempt, ...result });
    return result.value;
  }

  const prompt = (ask) => inTurn(() => (isOpen ? ask() : ACCESS.DENIED));

  async function gatherFix() {
    locationAccess = await prompt(askLocationAccess);
    if (!GIVES_POSITION.includes(locationAccess)) return { failure: locationAccess };
    const approximate = locationAccess === ACCESS.APPROXIMATE;
    const shotsBefore = machine().photo.attempt - Number(machine().photo.busy);
    let result = await readFix();
    // Behind the camera the app is in the background, where a phone gives it no position.
    if (result.failure && machine().photo.attempt > shotsBefore) {
      await cameraClosed;
      if (isOpen) result = await readFix();
    }
    return result.value ? { value: { ...result.value, approximate } } : result;
  }

  async function locate() {
    const fix = await runStep("location", gatherFix);
    if (!fix) return;
    // Android's geocoder rejects behind the camera or its prompt, and holds up the camera's thread.
    await cameraClosed;
    const lookup = resolveAddress(fix.lat, fix.lng).catch(() => null);
    dispatch({
      type: "address",
      fix,
      address: await withTimeout(lookup, ADDRESS_TIMEOUT_MS, null),
    });
  }

  function showViewfinder(viewfinder) {
    if (isOpen) store.setState({ viewfinder });
    else viewfinder.cancel();
  }

  async function gatherPhoto() {
    const access = await prompt(askCameraAccess);
    if (access !== ACCESS.GRANTED || !isOpen) return { failure: access };
    const taking = whileCameraIsOpen(punch, () => takePhoto({ showViewfinder }));
    return { value: await taking.finally(() => store.setState({ viewfinder: null })) };
  }

  function shoot() {
    if (!machine().photo.busy) cameraClosed = runStep("photo", gatherPhoto);
  }

  // These checks never prompt: on Android a prompt itself ends in a foreground event.
  async function carryOnAfterSettings() {
    dispatch({ type: "tick" });
    if (FIXABLE_IN_SETTINGS.includes(locationAccess)) {
      const before = locationAccess;
      if ((await checkLocationAccess().catch(() => before)) !== before) locate();
    }
    if (machine().photo.failure === ACCESS.DENIED) {
      if ((await checkCameraAccess().catch(() => null)) === ACCESS.GRANTED) shoot();
    }
  }

  async function confirm() {
    if (!isOnline() || !dispatch({ type: "confirm" }) || machine().phase !== "sending") return;
    const { lat, lng, accuracyM, mocked, address = null } = machine().location.value;
    const photo = machine().photo.value.base64;
    const evidence = { lat, lng, accuracyM, address, photo, mocked };
    const outcome = await punching.submit({ ...punch, ...evidence }, slotOf(punch));
    dispatch({ type: "answer", phase: phaseAfter(outcome) });
  }

  /** Starts on the location. Returns a function that releases everything. */
  function open() {
    isOpen = true;
    const expiryCheck = setInterval(() => dispatch({ type: "tick" }), EXPIRY_CHECK_MS);
    const stopWatching = onForeground(carryOnAfterSettings);
    locate();
    return () => {
      isOpen = false;
      clearInterval(expiryCheck);
      stopWatching();
      store.getState().viewfinder?.cancel();
    };
  }

  return { store, open, locate, shoot, confirm };
}
