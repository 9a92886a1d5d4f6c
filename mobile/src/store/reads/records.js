import { nextStamp, useReads } from "./state";

function isNewer(copy, kept) {
  const [at, keptAt] = [copy.record?.updatedAt, kept.record?.updatedAt];
  return at && keptAt && at !== keptAt ? at > keptAt : copy.stamp > kept.stamp;
}

/** The newer copy wins, and the older fills in what it lacks: a list's copy has no history. */
function merged(copy, kept) {
  if (!kept) return copy;
  const [newer, older] = isNewer(copy, kept) ? [copy, kept] : [kept, copy];
  const record = newer.record && { ...older.record, ...newer.record };
  // An unchanged record keeps its identity, so that its card is not drawn again.
  const isSame = JSON.stringify(record) === JSON.stringify(kept.record);
  return { record: isSame ? kept.record : record, stamp: newer.stamp };
}

/** Declares a kind of record that is kept once, by id, however many answers hold it. */
export function defineRecords(kind) {
  const prefix = `${kind} `;
  const keyOf = (id) => prefix + id;

  /** `records` with what was learnt at `stamp`: pairs of an id and its record, or null. */
  function including(records, copies, stamp) {
    const next = { ...records };
    for (const [id, record] of copies) next[keyOf(id)] = merged({ record, stamp }, next[keyOf(id)]);
    return next;
  }

  const learn = (id, record) =>
    useReads.setState(({ records }) => ({
      records: including(records, [[id, record]], nextStamp()),
    }));

  return {
    put: (record) => learn(record.id, record),
    remove: (id) => learn(id, null),
    get: (id) => useReads.getState().records[keyOf(id)]?.record ?? null,
    keyOf,
    including,
    learntAfter: (records, stamp) =>
      Object.keys(records).filter((key) => key.startsWith(prefix) && records[key].stamp > stamp),
  };
}
