// The capture dialog's logic. An event that is not allowed returns the same state object.
import { EVIDENCE_MAX_AGE_MS, FAILURE, GOOD_ACCURACY_M } from "../constants/evidence";

const STEPS = ["location", "photo"];

// `attempt` numbers each try, so that the result of an earlier one is ignored.
const EMPTY_STEP = { attempt: 0, busy: false, value: null, failure: null };

/** `phase` is collecting, sending, saved, or refused (the day no longer takes this punch). */
export const startCapture = (photoStep) => ({
  phase: "collecting",
  location: EMPTY_STEP,
  photo: { ...EMPTY_STEP, ...photoStep },
});

// The absolute value also catches a device clock that was set back.
export const isFresh = (takenAt, now) => Math.abs(now - takenAt) <= EVIDENCE_MAX_AGE_MS;

export const isPoorFix = ({ accuracyM }) => accuracyM === 0 || accuracyM > GOOD_ACCURACY_M;

export function stepStatus({ busy, value, failure }) {
  if (busy) return "waiting";
  if (value) return "done";
  return failure ? "failed" : "waiting";
}

export const missingSteps = (state) => STEPS.filter((name) => stepStatus(state[name]) !== "done");

export const canConfirm = (state) =>
  state.phase === "collecting" && missingSteps(state).length === 0;

const withStep = (state, name, change) => ({ ...state, [name]: { ...state[name], ...change } });

function dropExpired(state, now) {
  if (state.phase !== "collecting") return state;
  return STEPS.filter(
    (name) => state[name].value && !isFresh(state[name].value.takenAt, now),
  ).reduce((next, name) => withStep(next, name, { value: null, failure: FAILURE.EXPIRED }), state);
}

const TRANSITIONS = {
  begin(state, { step }) {
    if (state.phase !== "collecting" || state[step].busy) return state;
    return withStep(state, step, { attempt: state[step].attempt + 1, busy: true, failure: null });
  },

  // A try that fails or is cancelled keeps what an earlier one got.
  finish(state, { step, attempt, value, failure = null, now }) {
    if (!state[step].busy || state[step].attempt !== attempt) return state;
    const change = { busy: false, value: value ?? state[step].value, failure };
    return dropExpired(withStep(state, step, change), now);
  },

  address(state, { fix, address }) {
    if (state.location.value !== fix) return state;
    return withStep(state, "location", { value: { ...fix, address } });
  },

  tick: (state, { now }) => dropExpired(state, now),

  confirm(state, { now }) {
    const current = dropExpired(state, now);
    return canConfirm(current) ? { ...current, phase: "sending" } : current;
  },

  answer: (state, { phase, now }) =>
    state.phase === "sending" ? dropExpired({ ...state, phase }, now) : state,
};

export const advanceCapture = (state, event) => TRANSITIONS[event.type](state, event);
