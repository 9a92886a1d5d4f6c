// The steps that a person takes on a fake phone. Tests get them from app.js or liveApp.js.
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import App from "../../App";
import { setBearer } from "../../src/api/bearer";
import { switchAccount } from "../../src/store/account";
import { useSession } from "../../src/store/session";
import { device, setAppState } from "../fakes/device";
import { geocoder } from "../standIns/resolveAddress";

jest.mock("../../src/device/resolveAddress", () => require("../standIns/resolveAddress"));

export const DESCRIPTION = "Two days of overtime are missing";

/** `drain` waits for real requests, where there are any. */
export const network = { drain() {} };

let backHandlers, rendered;

beforeEach(() => {
  geocoder.outcome = null;
  backHandlers = [];
  rendered = null;
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_type, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((each) => each !== handler)) };
  });
});

/** Lets `ms` pass, and everything that is ready happen. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
  await network.drain();
  await act(() => jest.advanceTimersByTimeAsync(50));
}

export async function happen(action) {
  await act(async () => void action());
  await wait();
}

/** A cold start: memory is lost, and only what the device stored remains. */
export function startApp() {
  rendered?.unmount();
  setBearer(null);
  switchAccount(null);
  useSession.setState(useSession.getInitialState());
  Object.assign(device, { cameraIsOpen: false, inBackground: false });
  rendered = render(<App />);
}

export async function launch() {
  startApp();
  await wait();
}

/** What Android does on losing the Activity alone: the process, and the picker in it, live on. */
export async function rebuildScreens() {
  rendered.unmount();
  rendered = render(<App />);
  await wait();
}

export const everythingStored = () => [...device.storage.values()].join();

export const button = (name) => screen.getByRole("button", { name });
export const field = (label) => screen.getByLabelText(label);
export const cards = () => screen.queryAllByTestId("complaint-card");
export const radios = () =>
  screen.queryAllByRole("radio").map(({ props }) => props.accessibilityLabel);
export const see = (text) => expect(screen.queryAllByText(text)).not.toHaveLength(0);
export const seeNo = (text) => expect(screen.queryAllByText(text)).toHaveLength(0);

export const press = (element) => happen(() => fireEvent.press(element));
export const tap = (name) => press(button(name));
export const choose = (name) => press(screen.getByRole("radio", { name }));
export const openTab = (name) => press(screen.getByRole("tab", { name }));

/** Both taps land before the screen can redraw. */
export function doubleTap(name) {
  const element = button(name);
  return happen(() => [fireEvent.press(element), fireEvent.press(element)]);
}

export function fill(valueByLabel) {
  Object.entries(valueByLabel).forEach(([label, text]) => fireEvent.changeText(field(label), text));
}

export const pressBack = () => happen(() => backHandlers.findLast((handler) => handler()));
export const comeToFront = () => happen(() => setAppState("active"));

export const pullToRefresh = (testID) =>
  happen(() =>
    screen.UNSAFE_getAllByProps({ testID }).at(-1).props.refreshControl.props.onRefresh(),
  );

export function setConnected(isConnected) {
  device.isConnected = isConnected;
  return happen(NetInfo.refresh);
}

export async function signIn({ employeeCode, password }) {
  fill({ "Employee ID": employeeCode, Password: password });
  await tap("Sign in");
}

export async function launchAs(user) {
  await launch();
  await signIn(user);
}

export async function fromMenu(item) {
  await tap("Menu");
  await tap(item);
}

export async function punch(label) {
  await tap(label);
  await tap("Take photo");
  await tap("Confirm");
}

export async function draftComplaint(type = "SALARY", description = DESCRIPTION) {
  await openTab("New Complaint");
  fireEvent(field("Type"), "valueChange", type);
  fill({ Description: description });
}

export async function pickDay(label, date) {
  await tap(label);
  await happen(() => fireEvent(screen.getByTestId("date-picker"), "confirm", date));
}

export async function changePassword(current, next, confirmation = next) {
  fill({ "Current password": current, "New password": next, "Confirm new password": confirmation });
  await tap("Save");
}
