// Makes the stand-ins for src/api/calls/: the same functions, answered from memory.
import { ApiError, LOCAL_ERROR } from "../../src/api/ApiError";
import { bearerToken, deliver, deliverFailure } from "../../src/api/bearer";
import { after, device } from "../fakes/device";
import { createBackend } from "./backend";
import { refusal } from "./backend/refusals";

export const TIMEOUT_MS = 15_000;

const copy = (value) => (value === undefined ? value : JSON.parse(JSON.stringify(value)));
const noConnection = () => new ApiError({ code: LOCAL_ERROR.NO_CONNECTION });

export const standIn = {
  reset: () => Object.assign(standIn, { backend: createBackend(), sent: [], faults: [] }),

  /**
   * Gives each of the next calls named `call` one of `faults`:
   * `delayMs` holds its answer back, `timeOut` loses the request, `loseAnswer` loses the answer,
   * `arriveAfterMs` fails the call and carries it out that much later,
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

function arriveLate(carryOut) {
  try {
    carryOut();
  } catch (failure) {
    // Nobody is waiting for the refusal.
    if (!(failure instanceof ApiError)) throw failure;
  }
}

export const answering =
  (call, handle) =>
  async (...args) => {
    const { backend } = standIn;
    const token = bearerToken();
    const {
      timeOut,
      loseAnswer,
      arriveAfterMs,
      refuse,
      details,
      delayMs = timeOut && TIMEOUT_MS,
    } = takeFault(call);
    standIn.sent.push({ call, args });
    let data, error;
    try {
      if (arriveAfterMs)
        setTimeout(arriveLate, arriveAfterMs, () => handle(backend, token, ...args));
      if (timeOut || arriveAfterMs || device.isConnected === false) throw noConnection();
      if (refuse) throw refusal(refuse, details);
      data = copy(handle(backend, token, ...args));
    } catch (failure) {
      if (!(failure instanceof ApiError)) throw failure;
      error = Object.assign(failure, copy({ ...failure }));
    }
    await after(delayMs);
    if (loseAnswer) error = noConnection();
    return error ? deliverFailure(token, error) : deliver(token, data);
  };

/** A call that passes the caller, its arguments and the token to the backend's `method`. */
export const signed = (call, method) =>
  answering(call, (backend, token, ...args) =>
    backend[method](backend.callerOf(token), ...args, token),
  );

/**
 * As `signed`, for a write of `kind` whose last argument is its key.
 * `reread(backend, caller, record)` gives what it saved, as it is now.
 */
export const submitted = (call, method, kind, reread) =>
  answering(call, (backend, token, ...argsAndKey) => {
    const [args, key] = [argsAndKey.slice(0, -1), argsAndKey.at(-1)];
    const user = backend.callerOf(token);
    const content = JSON.stringify([kind, args]);
    return backend.submit(
      user,
      { key, kind, content, reread: (record) => reread(backend, user, record) },
      () => backend[method](user, ...args, token),
    );
  });
