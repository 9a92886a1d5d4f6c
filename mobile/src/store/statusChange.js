import { ERROR } from "@oag/rules";
import { create } from "zustand";

import { getComplaint, postStatus } from "../api/calls";
import { noteGone, noteSaved, noteSeen } from "./complaintLists";

/** Remarks by complaint id, so that closing the dialog by accident loses nothing. */
export const useRemarkDrafts = create(() => ({}));

export const resetRemarkDrafts = () => useRemarkDrafts.setState({}, true);

export const draftRemark = (id, remark) => useRemarkDrafts.setState({ [id]: remark });

/** Tells the lists what a failed call revealed about the complaint. */
function learnFrom(error, id) {
  if (error.code === ERROR.NOT_FOUND) noteGone(id);
  if (error.complaint) noteSeen(error.complaint);
}

/** Resolves to the complaint with its history. */
export async function readComplaint(id) {
  try {
    const complaint = await getComplaint(id);
    noteSeen(complaint);
    return complaint;
  } catch (error) {
    learnFrom(error, id);
    throw error;
  }
}

const holdsChange = (complaint, { shown, status, remark, userId }) =>
  complaint?.history.some(
    (change) =>
      change.byUserId === userId &&
      change.from === shown.status &&
      change.to === status &&
      change.remark === remark &&
      change.at >= shown.updatedAt,
  );

/** Returns a function that moves the complaint as `shown` on, and can be called again. */
export function createStatusChanger(userId) {
  let answerWasLost = false;

  async function send(shown, status, remark) {
    try {
      return await postStatus(shown.id, { status, remark, expectedStatus: shown.status });
    } catch (error) {
      answerWasLost ||= error.mayBeSaved;
      learnFrom(error, shown.id);
      const current = error.mayBeSaved
        ? await readComplaint(shown.id).catch(() => null)
        : error.complaint;
      if (answerWasLost && holdsChange(current, { shown, status, remark, userId })) return current;
      throw error;
    }
  }

  return async (shown, { status, remark }) => {
    noteSaved(await send(shown, status, remark.trim() || null));
    draftRemark(shown.id, "");
  };
}
