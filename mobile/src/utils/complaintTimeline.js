/** All that has happened to a complaint, oldest first: `{id, kind, at, byName, text, ...}`. */
export function timelineOf({ createdAt, operatorName, history = [], notes = [], handOvers = [] }) {
  const events = [
    ...history.map(({ remark, ...change }) => ({ ...change, kind: "change", text: remark })),
    ...notes.map((note) => ({ ...note, kind: "note" })),
    ...handOvers.map((handOver, index) => ({ ...handOver, kind: "handOver", id: `hand${index}` })),
  ].sort((a, b) => Date.parse(a.at) - Date.parse(b.at));
  return [{ id: "filing", kind: "filing", at: createdAt, byName: operatorName }, ...events];
}

/** A list's copy has no timeline, so the one that is known may be older than the complaint. */
export const hasWholeTimeline = ({ createdAt, updatedAt, timelineAt = createdAt }) =>
  timelineAt === updatedAt;

/** The latest reply or remark; undefined if there is none. */
export const newestMessageOf = (complaint) => timelineOf(complaint).findLast(({ text }) => text);

/** The latest event after `instant`, other than a reply by `userId`; undefined if there is none. */
export const newsSince = (complaint, instant, userId) =>
  timelineOf(complaint).findLast(
    ({ at, kind, byUserId }) => at > instant && !(kind === "note" && byUserId === userId),
  );
