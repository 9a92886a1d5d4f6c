import { ERROR, nextStatuses, STATUS_LABEL, statusChangeProblems } from "@oag/rules";
import { useEffect, useRef, useState } from "react";

import { useOnline } from "../../store/connection";
import { useSession } from "../../store/session";
import { createStatusChanger, draftRemark, useRemarkDrafts } from "../../store/statusChange";
import { useComplaint } from "./useComplaint";

function stillNeeded(problems, remark) {
  if (problems.status) return "Still needed: a new status";
  return remark.trim() ? "Correct the remark to save" : "Still needed: a remark";
}

/** Everything that the Update dialog shows and does. */
export function useStatusUpdate(listed) {
  const online = useOnline();
  const { complaint, error, isGone, reload, show, fail } = useComplaint(listed);
  const [change] = useState(() => createStatusChanger(useSession.getState().user.id));
  const [picked, setPicked] = useState(null);
  const [outcome, setOutcome] = useState({});
  const remark = useRemarkDrafts((drafts) => drafts[listed.id] ?? "");
  const sending = useRef(false);

  useEffect(() => {
    if (online) reload();
  }, [online, reload]);

  const choices = isGone ? [] : nextStatuses(complaint.status);
  const status = choices.includes(picked) ? picked : null;
  const lastChange = complaint.history?.at(-1);
  const problems = statusChangeProblems({ status, remark });

  async function save() {
    if (sending.current) return;
    sending.current = true;
    setOutcome({ busy: true });
    try {
      await change(complaint, { status, remark });
      setOutcome({ success: `Status changed to ${STATUS_LABEL[status]}` });
    } catch (failure) {
      sending.current = false;
      if (failure.complaint) show(failure.complaint);
      if (failure.code === ERROR.NOT_FOUND) fail(failure);
      const isShownAlready = failure.complaint || failure.code === ERROR.NOT_FOUND;
      setOutcome({ message: isShownAlready ? null : failure.explanation });
    }
  }

  return {
    complaint,
    history: { error, onRetry: reload },
    isGone,
    changeByOthers: lastChange?.at > listed.updatedAt ? lastChange : null,
    choices,
    status,
    choose: setPicked,
    remark,
    setRemark: (text) => sending.current || draftRemark(listed.id, text),
    remarkProblem: problems?.remark,
    needed: choices.length > 0 && problems && stillNeeded(problems, remark),
    canSave: online && !problems,
    save,
    busy: false,
    ...outcome,
  };
}
