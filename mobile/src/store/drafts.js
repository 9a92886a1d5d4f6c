import { useMemo } from "react";

import { keepWork, useUnsentWork } from "./unsentWork";

/** The fields of a draft that differ from their initial values, or undefined. */
export const readDraft = (name) => useUnsentWork.getState().drafts[name];

export const clearDraft = (name) => keepWork("drafts", name, null);

/** Returns `[values, change]`: a form's values, kept on the device as they are typed. */
export function useDraft(name, initial) {
  const draft = useUnsentWork((work) => work.drafts[name]);

  function change(patch) {
    const typed = Object.entries({ ...readDraft(name), ...patch }).filter(
      ([field, value]) => JSON.stringify(value) !== JSON.stringify(initial[field]),
    );
    keepWork("drafts", name, typed.length > 0 ? Object.fromEntries(typed) : null);
  }

  return [useMemo(() => ({ ...initial, ...draft }), [initial, draft]), change];
}
