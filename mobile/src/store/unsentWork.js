// What a person has typed or sent without an outcome. It outlasts a restart and an expired
// session, for that person alone and for seven days.
import { DAY_MS } from "@oag/rules";

import { accountId, accountStore } from "./account";
import { createShelf } from "./shelf";

const VERSION = 1;
const KEPT_MS = 7 * DAY_MS;

const shelf = createShelf("oag.unsent.", VERSION);

// One stored item each, so that two browser tabs never overwrite each other's.
export const useUnsentWork = accountStore({ drafts: {}, receipts: {} });

function show(kind, name, value) {
  const { [name]: _replaced, ...others } = useUnsentWork.getState()[kind];
  useUnsentWork.setState({ [kind]: value ? { ...others, [name]: value } : others });
}

/** `kind` is "drafts" or "receipts". A null `value` deletes it. */
export function keepWork(kind, name, value) {
  show(kind, name, value);
  const id = `${kind}.${name}`;
  return value ? shelf.write(id, { kind, name, value, keptAt: Date.now() }) : shelf.remove(id);
}

/** Loads the signed-in person's work and deletes anyone else's. Signed out, it only deletes the old. */
export async function loadUnsentWork() {
  const userId = accountId();
  const stored = await shelf.readAll();
  if (accountId() !== userId) return;
  for (const { id, owner, value: item } of stored) {
    const isWanted = item && Date.now() - item.keptAt < KEPT_MS && owner === (userId ?? owner);
    if (!isWanted) shelf.remove(id);
    else if (userId) show(item.kind, item.name, item.value);
  }
}

/**
 * Keeps in step with other browser tabs, so that two never send one draft under different keys.
 * A receipt that this tab `isFollowing` is left for it to settle. Returns a way to stop.
 */
export const shareUnsentWork = (isFollowing) =>
  shelf.watch((id, item) => {
    const [, kind, name] = /^(\w+)\.(.*)$/.exec(id);
    if (kind === "drafts" || !isFollowing(name)) show(kind, name, item?.value);
  });

export const deleteUnsentWork = shelf.clear;

export function hasUnsentWork() {
  const { drafts, receipts } = useUnsentWork.getState();
  return Object.keys(drafts).length > 0 || Object.values(receipts).some((each) => !each.dismissed);
}
