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

const recordList = ({ records: kind, belongs = (_record, _params, wasListed) => wasListed }) => ({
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

  // The server's word stands, except for records that the app has heard of since.
  view(answer, params, records) {
    if (!answer?.data) return null;
    const { data, recordKeys, stamp } = answer;
    const listed = new Set(recordKeys);
    const last = records[recordKeys.at(-1)]?.record;
    // Past the last loaded row, paging brings a record in at the right place.
    const isInLoadedPart = (record) => data.complete || record.createdAt >= last?.createdAt;
    const isShown = (key) => {
      const { record, stamp: learnt } = records[key] ?? {};
      if (!record || learnt <= stamp) return Boolean(record);
      return (
        (listed.has(key) || isInLoadedPart(record)) && belongs(record, params, listed.has(key))
      );
    };
    const keys = [...new Set([...recordKeys, ...kind.learntAfter(records, stamp)])];
    const items = keys.filter(isShown).map((key) => records[key].record);
    return { ...data, items: items.sort(newestFirst) };
  },
});

export function shapeOf(declaration) {
  if (!declaration.records) return plain();
  return declaration.paging ? recordList(declaration) : oneRecord(declaration);
}
