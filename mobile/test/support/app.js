// The whole app on the stand-in API and a fake phone, with the steps that a person takes.
import { ROLE } from "@oag/rules";
import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { BackHandler } from "react-native";

import App from "../../App";
import { setBearer } from "../../src/api/bearer";
import { switchAccount } from "../../src/store/account";
import { useSession } from "../../src/store/session";
import { device, setAppState } from "../fakes/device";
import { standIn } from "../standIns/api";
import { geocoder } from "../standIns/resolveAddress";

jest.mock("../../src/api/calls/account", () => require("../standIns/calls/account"));
jest.mock("../../src/api/calls/attendance", () => require("../standIns/calls/attendance"));
jest.mock("../../src/api/calls/complaints", () => require("../standIns/calls/complaints"));
jest.mock("../../src/device/resolveAddress", () => require("../standIns/resolveAddress"));

export const PASSWORD = "correct horse 1";
export const DESCRIPTION = "Two days of overtime are missing";
export const MINUTE = 60_000;
export const DAY = 24 * 60 * MINUTE;

let backHandlers, rendered;

beforeEach(() => {
  jest.useFakeTimers({ now: new Date(2027, 0, 6, 8, 2) });
  standIn.reset();
  geocoder.outcome = null;
  backHandlers = [];
  rendered = null;
  jest.spyOn(BackHandler, "addEventListener").mockImplementation((_type, handler) => {
    backHandlers.push(handler);
    return { remove: () => (backHandlers = backHandlers.filter((each) => each !== handler)) };
  });
});

export function addTeam(number = 1) {
  const add = (role, employeeCode, more) =>
    standIn.backend.addUser({
      ...{ role, employeeCode, name: `Test ${role} ${number}`, password: PASSWORD },
      ...{ department: "Assembly", site: "North Yard", ...more },
    });
  const supervisor = add(ROLE.SUPERVISOR, `S${number}`);
  return {
    supervisor,
    operator: add(ROLE.OPERATOR, `E${number}`, { supervisorId: supervisor.id }),
  };
}

/** Runs `action` with the clock set back by `ms`. */
export function earlier(ms, action) {
  jest.setSystemTime(Date.now() - ms);
  const result = action();
  jest.setSystemTime(Date.now() + ms);
  return result;
}

export const addComplaint = (operator, description = DESCRIPTION, age = MINUTE) =>
  earlier(age, () => standIn.backend.file(operator, { type: "SALARY", description }));

export const addPunch = (operator, kind, age = 0) =>
  earlier(age, () =>
    standIn.backend.punch(operator, kind, {
      lat: 1,
      lng: 2,
      accuracyM: 3,
      address: "Gate 1",
      photo: "p",
    }),
  );

/** Lets `ms` pass, and everything that is ready happen. */
export async function wait(ms = 0) {
  await act(() => jest.advanceTimersByTimeAsync(ms));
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
