// Finds out what became of a request whose answer was lost. It only ever reads.
import { getSubmission } from "../../api/calls/account";
import { stopTogether } from "../../utils/stopTogether";
import { onAccountReset } from "../account";
import { isOnline, onBackInTouch } from "../connection";
import { markStale } from "../reads";
import { showToast } from "../toast";
import { shareUnsentWork } from "../unsentWork";
import {
  IDLE,
  isBusy,
  keepReceipt,
  outcomeOf,
  PHASE,
  receipts,
  setOutcome,
  useShownCounts,
} from "./state";

const SOONEST_MS = 2000;
const LATEST_MS = { unknown: 30_000, notSent: 5 * 60_000 };

// No proxy holds a request this long, so "not saved" is then the last word.
const FINAL_AFTER_MS = 60 * 60_000;

export const declarations = new Map();

const timers = new Map();

function stopLooking(id) {
  clearTimeout(timers.get(id));
  timers.delete(id);
}

const stopAll = () => [...timers.keys()].forEach(stopLooking);

onAccountReset(stopAll);

function forgetReceipt(id) {
  stopLooking(id);
  keepReceipt(id, null);
}

export function labelOf({ name, note }) {
  const { label } = declarations.get(name);
  return typeof label === "function" ? label(note) : label;
}

export function finishAsSaved(id, record, { foundLater, edited }) {
  const { name, note } = receipts()[id];
  const { onSaved, makesStale = [], success } = declarations.get(name);
  const how = { note, foundLater, edited };
  // The draft goes before the key: an app ended in between must not offer it again as new.
  onSaved?.(record, how);
  forgetReceipt(id);
  setOutcome(id, useShownCounts.getState()[id] ? { phase: PHASE.SAVED, record, ...how } : IDLE);
  markStale(...makesStale);
  showToast(success(record, how));
}

/** Looks again later, and the longer ago the request was sent, the later. */
export function keepLooking(id) {
  const latest = outcomeOf(id).phase === PHASE.UNKNOWN ? LATEST_MS.unknown : LATEST_MS.notSent;
  const wait = Math.min(Math.max((Date.now() - receipts()[id].sentAt) / 2, SOONEST_MS), latest);
  stopLooking(id);
  timers.set(id, setTimeout(settle, wait, id));
}

export async function settle(id) {
  const asked = receipts()[id];
  if (!asked || isBusy(outcomeOf(id))) return;
  const askedAt = Date.now();
  const answer = isOnline() ? await getSubmission(asked.key).catch(() => null) : null;

  const receipt = receipts()[id];
  if (receipt?.key !== asked.key || isBusy(outcomeOf(id))) return;
  if (answer?.saved) {
    return finishAsSaved(id, answer.record, { foundLater: true, edited: receipt.edited });
  }
  // "Not saved" says nothing of a try made since the question was asked.
  const isNotSaved = answer && receipt.tries === asked.tries;
  if (isNotSaved && outcomeOf(id).phase === PHASE.UNKNOWN) {
    setOutcome(id, { ...outcomeOf(id), phase: PHASE.NOT_SENT });
  }
  if (isNotSaved && askedAt - receipt.sentAt > FINAL_AFTER_MS) forgetReceipt(id);
  else keepLooking(id);
}

const settleAll = () => Object.keys(receipts()).forEach(settle);

/** Takes up the receipts that were loaded with the account. */
export function resumeSubmissions() {
  for (const [id, receipt] of Object.entries(receipts())) {
    if (!receipt.dismissed) setOutcome(id, { phase: PHASE.UNKNOWN, label: labelOf(receipt) });
  }
  settleAll();
}

const isFollowing = (id) => isBusy(outcomeOf(id)) || timers.has(id);

/** Settles on reconnecting and on foreground. Returns a way to stop. */
export const trackSubmissions = () =>
  stopTogether(onBackInTouch(settleAll), shareUnsentWork(isFollowing), stopAll);
