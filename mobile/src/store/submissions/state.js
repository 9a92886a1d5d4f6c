import { accountStore } from "../account";
import { keepWork, useUnsentWork } from "../unsentWork";

export const PHASE = {
  IDLE: "IDLE",
  SENDING: "SENDING",
  SLOW: "SLOW",
  UNKNOWN: "UNKNOWN",
  NOT_SENT: "NOT_SENT",
  REFUSED: "REFUSED",
  SAVED: "SAVED",
};

export const IDLE = { phase: PHASE.IDLE, error: null };

export const isBusy = ({ phase }) => phase === PHASE.SENDING || phase === PHASE.SLOW;

/** What each submission has come to, by id: `{phase, label, error}`, and more once saved. */
export const useOutcomes = accountStore({});

/** How many screens show each submission. */
export const useShownCounts = accountStore({});

export const outcomeOf = (id) => useOutcomes.getState()[id] ?? IDLE;

export const setOutcome = (id, outcome) => useOutcomes.setState({ [id]: { ...IDLE, ...outcome } });

/**
 * A receipt stands for a key that the server may have saved, or may yet save:
 * `{name, key, note, sentAt, edited, dismissed}`. It is `edited` if its tries were not all alike.
 */
export const receipts = () => useUnsentWork.getState().receipts;

export const keepReceipt = (id, receipt) => keepWork("receipts", id, receipt);

/** Takes a submission's notice away. Its key is kept, and so is the search for its outcome. */
export function dismiss(id) {
  if (isBusy(outcomeOf(id))) return;
  setOutcome(id, IDLE);
  if (receipts()[id]) keepReceipt(id, { ...receipts()[id], dismissed: true });
}
