// The whole app on the real server and a fake phone. The phone's clock stands still between steps.
import { setImmediate as nextTurn } from "node:timers/promises";

import { act } from "@testing-library/react-native";
import { getAdapter } from "axios";

import http from "../../src/api/http";
import { serverAddress } from "../../src/device/serverAddress";
import { device } from "../fakes/device";
import { startRealServer } from "./realServer";
import { network } from "./steps";

export * from "./steps";

const send = getAdapter("http");
const underWay = new Set();
let answersToLose = [];

http.defaults.adapter = async (config) => {
  const cut = () => Promise.reject(Object.assign(new Error("Network Error"), { config }));
  if (device.isConnected === false) return cut();
  const lost = answersToLose.find((pattern) => pattern.test(`${config.method} ${config.url}`));
  answersToLose = answersToLose.filter((pattern) => pattern !== lost);
  const request = send(config).finally(() => underWay.delete(request));
  underWay.add(request);
  return lost ? request.then(cut) : request;
};

network.drain = async () => {
  while (underWay.size > 0) {
    await act(async () => {
      await Promise.allSettled(underWay);
      await nextTurn();
    });
  }
};

/** The next request that matches, such as /^post \/corrections/, is carried out unanswered. */
export const loseAnswerTo = (pattern) => answersToLose.push(pattern);

/**
 * Starts one server for the file, with `staff` as the rows of a staff list. Returns what
 * `startRealServer` gives, filled in by the time that the tests run.
 */
export function withRealServer(staff) {
  const server = {};
  beforeAll(async () => Object.assign(server, await startRealServer(staff)));
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ["nextTick", "setImmediate"] });
    serverAddress.mockReturnValue(server.url);
    answersToLose = [];
  });
  afterAll(() => server.stop());
  return server;
}
