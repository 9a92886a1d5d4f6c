import { AppState, Keyboard } from "react-native";

import { device, resetDevice } from "../fakes/device";

jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);

// With no address, a request goes nowhere unless its test has named a server of its own.
jest.mock("../../src/device/serverAddress", () => ({ serverAddress: jest.fn() }));

// The iOS preset lacks its native module.
jest.mock("react-native/Libraries/Settings/Settings", () => ({ default: {} }));

// The real icon loads its font after mounting, outside any test's control.
jest.mock("@expo/vector-icons/Ionicons", () => {
  const glyphs = require("../../plugins/iconSubset").usedGlyphs();
  return ({ name }) => {
    if (!(name in glyphs)) throw new Error(`The shipped font has no icon named ${name}`);
    return null;
  };
});

// FlashList's own Jest set-up breaks it; it needs only sizes.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const sized = (height) => () => ({ x: 0, y: 0, width: 400, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: sized(900),
    measureFirstChildLayout: sized(900),
    measureItemLayout: sized(100),
  };
});

beforeEach(() => {
  resetDevice();
  jest.clearAllMocks();
  AppState.addEventListener.mockImplementation((_type, listener) => {
    device.appStateListeners.add(listener);
    return { remove: () => device.appStateListeners.delete(listener) };
  });
  jest.spyOn(Keyboard, "isVisible").mockImplementation(() => device.keyboardIsOpen);
  for (const level of ["error", "warn"]) {
    jest.spyOn(console, level).mockImplementation((...words) => device.logged.push(words));
  }
});

afterEach(() => expect(device.logged).toEqual([]));
