import { ERROR } from "@oag/rules";

import { ApiError, LOCAL_ERROR } from "../../api/ApiError";
import { accountStore } from "../account";
import { isOnline } from "../connection";
import { declarations, finishAsSaved, keepLooking, labelOf, settle } from "./settling";
import { isBusy, keepReceipt, outcomeOf, PHASE, receipts, setOutcome } from "./state";

export const SLOW_AFTER_MS = 4000;

// No secret, and unique for one person is enough. Keys in time order are quicker to index.
const newKey = () => `${Date.now().toString(36)}-${Math.random().toString(36).slice(2)}`;

// The last input of each submission that has a receipt. Memory only: it may be a password.
const useSentInputs = accountStore({});

function receiptFor(id, { name, note }, input) {
  const earlier = receipts()[id];
  const content = JSON.stringify(input);
  const differs = useSentInputs.getState()[id] !== content;
  useSentInputs.setState({ [id]: content });
  return {
    name,
    key: earlier?.key ?? newKey(),
    note: note?.(input),
    sentAt: Date.now(),
    tries: (earlier?.tries ?? 0) + 1,
    edited: Boolean(earlier) && (earlier.edited || differs),
  };
}

async function submit(id, declaration, input) {
  if (!isOnline()) {
    const error = new ApiError({ code: LOCAL_ERROR.NO_CONNECTION });
    return receipts()[id] ? null : setOutcome(id, { phase: PHASE.REFUSED, error });
  }
  const receipt = receiptFor(id, declaration, input);
  const show = (phase, error = null) => setOutcome(id, { phase, error, label: labelOf(receipt) });
  const hasEnded = () => receipts()[id] !== receipt;

  show(PHASE.SENDING);
  const slowTimer = setTimeout(() => hasEnded() || show(PHASE.SLOW), SLOW_AFTER_MS);
  // Stored first, so that the key is there whenever the app is ended.
  await keepReceipt(id, receipt);
  if (hasEnded()) return;
  const { record, error } = await declaration.send(input, receipt.key).then(
    (record) => ({ record }),
    (error) => ({ error }),
  );
  clearTimeout(slowTimer);
  if (hasEnded()) return;

  if (!error) return finishAsSaved(id, record, { foundLater: false, edited: false });
  if (error.mayBeSaved || error.code === ERROR.KEY_REUSED) {
    show(PHASE.UNKNOWN);
    keepLooking(id);
    return settle(id);
  }
  declaration.onRefused?.(error, input);
  show(PHASE.REFUSED, error);
  if (receipt.tries === 1) return keepReceipt(id, null);
  // This try is refused, but an earlier one may still be saved.
  keepReceipt(id, { ...receipt, dismissed: true });
  return settle(id);
}

/**
 * Declares a write. Each `slot` keeps one key until it knows what became of it, so no retry, edit
 * or restart saves twice.
 * - `send(input, key)` makes the request. `note(input)` is all of the input that is stored.
 * - `label` names it, as a message or a function of the note.
 * - `onSaved(record, how)` may run after a restart. `success(record, how)` gives the toast.
 *   `how` is `{note, foundLater, edited}`: with `edited`, what was saved may be an earlier try.
 * - `makesStale` lists the topics to refresh. `onRefused(error, input)` may learn from an error.
 */
export function defineSubmission(declaration) {
  declarations.set(declaration.name, declaration);
  const idOf = (slot = "") => `${declaration.name} ${slot}`;

  return {
    idOf,
    stateOf: (slot) => outcomeOf(idOf(slot)),

    /** Never rejects. Resolves to the outcome so far. */
    async submit(input, slot) {
      const id = idOf(slot);
      if (isBusy(outcomeOf(id))) return outcomeOf(id);
      await submit(id, declaration, input);
      if (!receipts()[id]) useSentInputs.setState({ [id]: null });
      return outcomeOf(id);
    },
  };
}
