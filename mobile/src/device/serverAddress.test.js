import { serverAddress } from "./serverAddress";

jest.unmock("./serverAddress");

jest.mock("expo-constants", () => ({ expoConfig: { hostUri: "laptop.test:8081" } }));

afterEach(() => {
  global.__DEV__ = true;
});

test.each([
  ["development", "", "http://laptop.test:3000"],
  ["development", "http://other.test:4000", "http://other.test:4000"],
  ["release", " https://attendance.test ", "https://attendance.test"],
  ["release", "http://attendance.test", null],
  ["release", "", null],
])("a %s build given %p uses %p", (build, setting, address) => {
  global.__DEV__ = build === "development";
  process.env.EXPO_PUBLIC_API_URL = setting;
  expect(serverAddress()).toBe(address);
});
