// Stands in for src/api/calls.js: the same functions, answered from memory.
import { ApiError, LOCAL_ERROR } from "../../src/api/ApiError";
import { bearerToken, deliver, deliverFailure } from "../../src/api/bearer";
import { after, device } from "../fakes/device";
import { createBackend, refusal } from "./backend";

export const TIMEOUT_MS = 15_000;

const copy = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));
const noConnection = () => new ApiError({ code: LOCAL_ERROR.NO_CONNECTION });

export const standIn = {
  reset: () => Object.assign(standIn, { backend: createBackend(), sent: [], faults: [] }),

  /**
   * Gives each of the next calls named `call` one of `faults`:
   * `delayMs` holds its answer back, `timeOut` loses the request, `loseAnswer` loses the answer,
   * and `refuse` answers with that error code and any `details`
   * (SESSION_EXPIRED is 401, WRONG_STATE 409).
   */
  upset: (call, ...faults) => standIn.faults.push(...faults.map((fault) => ({ call, ...fault }))),

  /** The arguments of each call named `call` so far. */
  callsTo: (call) => standIn.sent.filter((each) => each.call === call).map(({ args }) => args),
};

function takeFault(call) {
  const index = standIn.faults.findIndex((fault) => fault.call === call);
  return index < 0 ? {} : standIn.faults.splice(index, 1)[0];
}

const answering =
  (call, handle) =>
  async (...args) => {
    const token = bearerToken();
    const {
      timeOut,
      loseAnswer,
      refuse,
      details,
      delayMs = timeOut && TIMEOUT_MS,
    } = takeFault(call);
    standIn.sent.push({ call, args });
    let data, error;
    try {
      if (timeOut || device.isConnected === false) throw noConnection();
      if (refuse) throw refusal(refuse, details);
      data = copy(handle(standIn.backend, token, ...args));
    } catch (failure) {
      if (!(failure instanceof ApiError)) throw failure;
      error = Object.assign(failure, { complaint: copy(failure.complaint) });
    }
    await after(delayMs);
    if (loseAnswer) error = noConnection();
    return error ? deliverFailure(token, error) : deliver(token, data);
  };

/** A call that passes the caller, its arguments and the token to the backend's `method`. */
const signed = (call, method) =>
  answering(call, (backend, token, ...args) =>
    backend[method](backend.callerOf(token), ...args, token),
  );

export const postSignIn = answering("postSignIn", (backend, _token, body) => backend.signIn(body));
export const postSignOut = answering("postSignOut", (backend, token) => backend.signOut(token));
export const postPassword = signed("postPassword", "changePassword");
export const getMe = signed("getMe", "me");
export const getToday = signed("getToday", "today");
export const postPunch = signed("postPunch", "punch");
export const postComplaint = signed("postComplaint", "file");
export const getComplaints = signed("getComplaints", "list");
export const getComplaint = signed("getComplaint", "detail");
export const postStatus = signed("postStatus", "changeStatus");
