// Runs the device and the server for one capture dialog, and feeds the results to its machine.
import { ERROR } from "@oag/rules";
import { createStore } from "zustand";

import { ACCESS, FAILURE, FIXABLE_IN_SETTINGS } from "../constants/evidence";
import { askCameraAccess, checkCameraAccess, takePhoto } from "../device/camera";
import { onForeground } from "../device/foreground";
import { askLocationAccess, checkLocationAccess } from "../device/gps";
import { readFix } from "../device/location";
import { resolveAddress } from "../device/resolveAddress";
import { advanceCapture, startCapture } from "../utils/captureMachine";
import { formatTime } from "../utils/format";
import { withTimeout } from "../utils/withTimeout";
import { createPunchSender } from "./attendance";
import { isOnline } from "./connection";
import { whileCameraIsOpen } from "./interruptedCapture";

const ADDRESS_TIMEOUT_MS = 4000;
const EXPIRY_CHECK_MS = 1000;
const SAVED_VERB = { checkIn: "Checked in", checkOut: "Checked out" };

const failureOf = (error) => ({ failure: error?.access ?? FAILURE.UNAVAILABLE });

export function createCapture(kind, recoveredPhoto) {
  const store = createStore(() => ({ machine: startCapture(recoveredPhoto), viewfinder: null }));
  const machine = () => store.getState().machine;
  const sendPunch = createPunchSender(kind);
  let isOpen = false;
  let locationAccess = null;
  let prompts = Promise.resolve();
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

  /** Android drops a permission request made while another is showing. */
  function prompt(ask) {
    const answer = prompts.then(() => (isOpen ? ask() : ACCESS.DENIED));
    prompts = answer.catch(() => {});
    return answer;
  }

  async function gatherFix() {
    locationAccess = await prompt(askLocationAccess);
    const approximate = locationAccess === ACCESS.APPROXIMATE;
    if (locationAccess !== ACCESS.GRANTED && !approximate) return { failure: locationAccess };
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
    // Android's geocoder rejects in the background and holds up the camera's thread.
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
    const taking = whileCameraIsOpen(kind, () => takePhoto({ showViewfinder }));
    cameraClosed = taking.catch(() => {});
    return { value: await taking.finally(() => store.setState({ viewfinder: null })) };
  }

  const shoot = () => runStep("photo", gatherPhoto);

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
    try {
      const { punch, foundLater } = await sendPunch({
        lat,
        lng,
        accuracyM,
        address,
        photo,
        mocked,
      });
      const verb = foundLater ? "Already recorded" : SAVED_VERB[kind];
      dispatch({ type: "answer", phase: "saved", message: `${verb} at ${formatTime(punch.at)}` });
    } catch (error) {
      const phase = error.code === ERROR.WRONG_STATE ? "refused" : "collecting";
      dispatch({ type: "answer", phase, message: error.explanation });
    }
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
