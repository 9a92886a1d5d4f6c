import { useState } from "react";

import { useDraft } from "../../store/drafts";
import { t } from "../../utils/text";

function useValues(draft, initial) {
  const kept = useDraft(draft, initial);
  const [values, setValues] = useState(initial);
  return draft ? kept : [values, (patch) => setValues((current) => ({ ...current, ...patch }))];
}

/**
 * A form's values and errors. `check` returns messages by field, or null. With a `draft` name the
 * values are kept on the device. What was typed stays after any failure.
 */
export function useForm({ initial, check, submission, draft, inputOf = (values) => values }) {
  const [values, setValues] = useValues(draft, initial);
  // The fields that were wrong at the last try, and have not been edited since.
  const [flagged, setFlagged] = useState([]);
  const { busy, error, saved } = submission;

  function submit() {
    const problems = check(values);
    setFlagged(Object.keys(problems ?? {}));
    if (!problems) return submission.submit(inputOf(values));
    if (error || saved) submission.dismiss();
  }

  /** Sets values that the person did not type, so the last outcome stays. */
  function reset(patch) {
    setValues(patch);
    setFlagged((names) => names.filter((name) => !(name in patch)));
  }

  function change(patch) {
    if (busy) return;
    reset(patch);
    if (error || saved) submission.dismiss();
  }

  // Checked again, since mending one field can mend another.
  const problems = flagged.length > 0 ? check(values) : null;

  function field(name) {
    const problem = (flagged.includes(name) && problems?.[name]) || error?.fields?.[name];
    return {
      value: values[name],
      error: problem && t(problem),
      onChangeText: (value) => change({ [name]: value }),
    };
  }

  const isBesideField = Object.keys(error?.fields ?? {}).some((name) => name in initial);
  const status = isBesideField ? { ...submission, error: null } : submission;

  return { values, change, reset, field, submit, busy, status };
}
