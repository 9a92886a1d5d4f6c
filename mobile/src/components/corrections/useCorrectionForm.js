import { CORRECTION_KIND, correctionProblems, previewDay } from "@oag/rules";
import { useEffectEvent, useLayoutEffect, useMemo } from "react";

import { correcting } from "../../store/corrections";
import { useSubmission } from "../../store/submissions";
import { endingAt, knownEntries, periodsOf } from "../../utils/periodEntry";
import { useForm } from "../ui/useForm";

const { WORKED, NOT_WORKED, LEAVE } = CORRECTION_KIND;

const FIELDS = {
  [WORKED]: (day) => ({ periods: knownEntries(day) }),
  [NOT_WORKED]: () => ({}),
  [LEAVE]: ({ date }) => ({ date, lastDate: date }),
};

/** The form for one `kind` of correction to `day`. `result` is null until its times are right. */
export function useCorrectionForm({ day, kind, userId, leavingAt }) {
  const draft = `correction ${day.user.id} ${day.date} ${kind}`;
  const submission = useSubmission(correcting, draft);
  const initial = useMemo(() => ({ ...FIELDS[kind](day), reason: "" }), [day, kind]);

  const bodyOf = ({ periods, ...values }) => ({
    ...{ userId, kind, date: day.date, ...values },
    periods: periods && periodsOf(periods),
  });
  const context = { today: day.today, offsets: day.terms.offsets, hasPunch: Boolean(day.checkIn) };
  const check = (values) => correctionProblems(bodyOf(values), context);

  const form = useForm({
    initial,
    check,
    submission,
    draft,
    inputOf: (values) => ({ draft, body: bodyOf(values) }),
  });

  // Written into the draft, so that it replaces an earlier end and outlasts a request that fails.
  const endAt = useEffectEvent((at) => form.change({ periods: endingAt(form.values.periods, at) }));
  useLayoutEffect(() => {
    if (leavingAt) endAt(leavingAt);
  }, [leavingAt]);

  const { reason: _reason, ...others } = check(form.values) ?? {};
  const isSound = Object.keys(others).length === 0;
  return { ...form, result: isSound ? previewDay(day, bodyOf(form.values)) : null };
}
