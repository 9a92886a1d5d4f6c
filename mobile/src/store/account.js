// Whatever the app holds about one person is declared here, so that all of it ends together.
import { create } from "zustand";

const resets = [];
let userId = null;

/** The signed-in person's id, or null. */
export const accountId = () => userId;

export const onAccountReset = (reset) => void resets.push(reset);

/** A zustand store that returns to `initial` whenever the account changes. */
export function accountStore(initial) {
  const store = create(() => initial);
  onAccountReset(() => store.setState(initial, true));
  return store;
}

/** Empties the memory of the last person, and makes what is stored from now on `nextUserId`'s. */
export function switchAccount(nextUserId) {
  userId = nextUserId;
  resets.forEach((reset) => reset());
}
