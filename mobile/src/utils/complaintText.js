import { dayOf, daysBetween, isResolved } from "@oag/rules";

import { formatDateTime } from "./format";
import { labelOf, t } from "./text";

export const formatReference = (reference) => `#${reference}`;

export const statusLabel = (status) => labelOf("complaintStatus", status);

/** The time left or overdue, counted from the server's `today`; null once resolved. */
export function deadlineText({ status, dueAt, overdue }, today) {
  if (isResolved(status)) return null;
  const left = daysBetween(today, dayOf(new Date(dueAt)));
  if (left < 0) return t("card.daysOverdue", { count: -left });
  if (overdue) return t("card.overdue");
  return left === 0 ? t("card.dueToday") : t("card.daysLeft", { count: left });
}

export function eventTitle({ kind, to, fromName, toName }) {
  if (kind === "change") return statusLabel(to);
  if (kind === "handOver") return t("timeline.handedOver", { fromName, toName });
  return t(kind === "note" ? "timeline.replied" : "timeline.filed");
}

/** An event of the timeline, as a warning to someone who has not seen it. */
export function newsText(event) {
  const { kind, byName: name, at, to } = event;
  if (kind === "handOver") return eventTitle(event);
  return t(`news.${kind}`, { name, when: formatDateTime(at), status: statusLabel(to) });
}

export const operatorText = ({ operatorName: name, operatorCode: code }) =>
  t("card.operator", { name, code });
