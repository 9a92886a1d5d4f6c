import { countCharacters } from "@oag/rules";

import Field from "./Field";
import InputBox from "./InputBox";

/**
 * `limit` adds a live counter. It cuts nothing off, so pasted text is never silently lost.
 * `nextRef` is the field that Enter moves on to.
 */
export default function TextField({ label, error, hint, limit, nextRef, ...input }) {
  const counter = limit ? { count: countCharacters(input.value.trim()), max: limit } : null;
  return (
    <Field label={label} error={error} hint={hint} counter={counter}>
      <InputBox
        label={label}
        invalid={Boolean(error)}
        enterKeyHint={nextRef ? "next" : undefined}
        submitBehavior={nextRef ? "submit" : undefined}
        onSubmitEditing={() => nextRef?.current.focus()}
        {...input}
      />
    </Field>
  );
}
