import { CORRECTION_KIND, REASON_MAX } from "@oag/rules";

import { t } from "../../utils/text";
import ChoiceChips from "../ui/ChoiceChips";
import Field from "../ui/Field";
import TextField from "../ui/TextField";

const USUAL = {
  [CORRECTION_KIND.WORKED]: ["correct.forgot", "correct.phoneOff", "correct.noSignal"],
  [CORRECTION_KIND.LEAVE]: ["correct.unwell", "correct.personal"],
};

/** The reason for a correction of `kind`: typed, or one of the usual ones at a tap. */
export default function ReasonField({ kind, ...field }) {
  const usual = USUAL[kind]?.map((key) => ({ value: t(key), label: t(key) }));
  return (
    <>
      {usual && (
        <Field label={t("correct.usualReasons")}>
          {" "}
          <ChoiceChips
            label={t("correct.usualReasons")}
            options={usual}
            value={field.value}
            onChoose={field.onChangeText}
          />
        </Field>
      )}
      <TextField
        label={t("correct.reason")}
        icon="chatbox-outline"
        limit={REASON_MAX}
        lines={1}
        {...field}
      />
    </>
  );
}
