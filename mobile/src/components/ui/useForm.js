import { useRef, useState } from "react";

/**
 * A form's values, errors and one submit at a time. `check` returns problems by field, or null.
 * What was typed stays after any failure.
 */
export function useForm({ initial, check, send }) {
  const [values, setValues] = useState(initial);
  const [problems, setProblems] = useState({});
  const [outcome, setOutcome] = useState({});
  // State would miss a second tap made before the next render.
  const sending = useRef(false);

  async function submit() {
    if (sending.current) return;
    const found = check(values);
    setProblems(found ?? {});
    setOutcome({ busy: !found });
    if (found) return;
    sending.current = true;
    try {
      await send(values);
      setValues(initial);
      setOutcome({ sent: true });
    } catch (error) {
      const fields = error.fields ?? {};
      setProblems(fields);
      const isBesideField = Object.keys(fields).some((name) => name in initial);
      setOutcome({ message: isBesideField ? null : error.explanation });
    }
    sending.current = false;
  }

  const field = (name) => ({
    value: values[name],
    error: problems[name],
    onChangeText(value) {
      if (sending.current) return;
      setValues((current) => ({ ...current, [name]: value }));
      setProblems((current) => ({ ...current, [name]: null }));
    },
  });

  return { field, submit, busy: false, ...outcome };
}
