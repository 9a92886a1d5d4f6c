// How each shape of resource is stored and shown. `store` turns what the server said into an
// answer and its records; `view` turns them back.

const plain = () => ({
  store: (data, _params, records) => ({ data, recordKeys: [], records }),
  view: (answer) => answer?.data ?? null,
});

const oneRecord = ({ records: kind }) => ({
  store: (record, { id }, records, stamp) => ({
    data: null,
    recordKeys: [kind.keyOf(id)],
    records: kind.including(records, [[id, record]], stamp),
  }),
  view: (_answer, { id }, records) => records[kind.keyOf(id)]?.record ?? null,
});

const newestFirst = (a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt);

const asListed = (_record, _params, wasListed) => wasListed;

/** Whether a record lies before the last loaded row. Past it, paging brings the record in. */
function loadedPartOf({ data, recordKeys }, records) {
  const last = records[recordKeys.findLast((key) => records[key]?.record)]?.record;
  return (record) => data.complete || record.createdAt > last?.createdAt;
}

function recordList({ records: kind, belongs = asListed, startsFromKnown = false }) {
  const known = (records) => kind.learntAfter(records, 0).filter((key) => records[key].record);

  function knownPart(params, records) {
    const items = known(records)
      .map((key) => records[key].record)
      .filter((record) => belongs(record, params, false));
    return items.length > 0 ? { items: items.sort(newestFirst), complete: false } : null;
  }

  /** The keys of the known records that an answer lacks, though they belong in its rows. */
  function unlisted(answer, params, records, isWanted) {
    const listed = new Set(answer.recordKeys);
    const isInLoadedPart = loadedPartOf(answer, records);
    return known(records).filter((key) => {
      const { record, stamp } = records[key];
      return (
        !listed.has(key) &&
        isWanted(stamp) &&
        isInLoadedPart(record) &&
        belongs(record, params, false)
      );
    });
  }

  return {
    store(page, _params, records, stamp) {
      const { items = [], ...rest } = page ?? {};
      return {
        data: page && rest,
        recordKeys: items.map(({ id }) => kind.keyOf(id)),
        records: kind.including(
          records,
          items.map((item) => [item.id, item]),
          stamp,
        ),
      };
    },

    // What was known before the request, and is missing now, has changed or is no longer the
    // caller's. No other list may go on showing it.
    withoutMissing(answer, params, records) {
      if (!answer.data) return null;
      const keys = unlisted(answer, params, records, (learnt) => learnt < answer.stamp);
      const missing = keys.map((key) => records[key].record.id);
      const gone = missing.map((id) => [id, null]);
      return { records: kind.including(records, gone, answer.stamp), missing };
    },

    // The server's word stands, except for records that the app has heard of since.
    view(answer, params, records) {
      if (!answer?.data) return startsFromKnown ? knownPart(params, records) : null;
      const isLater = (learnt) => learnt > answer.stamp;
      const stillListed = answer.recordKeys.filter((key) => {
        const { record, stamp } = records[key] ?? {};
        return record && (!isLater(stamp) || belongs(record, params, true));
      });
      const keys = [...stillListed, ...unlisted(answer, params, records, isLater)];
      return { ...answer.data, items: keys.map((key) => records[key].record).sort(newestFirst) };
    },
  };
}

export function shapeOf(declaration) {
  if (!declaration.records) return plain();
  return declaration.paging ? recordList(declaration) : oneRecord(declaration);
}
