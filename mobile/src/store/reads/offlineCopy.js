// One stored value holds the answers and their records, so that they always agree.
import { stopTogether } from "../../utils/stopTogether";
import { recall, remember } from "../cache";
import { firstPageOf } from "./paging";
import { continueStampsAfter, latestFirst, LOOSE_RECORDS, useReads } from "./state";

const NAME = "reads";

// Android cannot read back a value of over 2 MB, and a character takes up to three bytes.
const MAX_CHARACTERS = 600_000;

function copyOf({ answers, records }) {
  const copy = { answers: {}, records: {} };
  let room = MAX_CHARACTERS;

  function addIfItFits(answerEntries, recordKeys) {
    const recordEntries = recordKeys
      .filter((key) => records[key] && !copy.records[key])
      .map((key) => [key, records[key]]);
    const size = JSON.stringify([answerEntries, recordEntries]).length;
    if (size > room) return;
    room -= size;
    Object.assign(copy.answers, Object.fromEntries(answerEntries));
    Object.assign(copy.records, Object.fromEntries(recordEntries));
  }

  function addAnswers(offline) {
    for (const [key, whole] of latestFirst(answers)) {
      const answer = firstPageOf(whole);
      if (answer.offline === offline) addIfItFits([[key, answer]], answer.recordKeys);
    }
  }

  addAnswers("pinned");
  for (const [key] of latestFirst(records).slice(0, LOOSE_RECORDS)) addIfItFits([], [key]);
  addAnswers(true);
  return copy;
}

// What the device is known to hold, which need not be written back.
let loaded = null;

export async function loadOfflineCopy() {
  const copy = await recall(NAME);
  if (!copy) return;
  for (const { stamp } of [copy.answers, copy.records].flatMap(Object.values)) {
    continueStampsAfter(stamp);
  }
  loaded = copy;
  useReads.setState(copy);
}

/** Stores the copy after each change, once the screen has been drawn. Returns a way to stop. */
export function trackOfflineCopy() {
  let timer;
  const stopListening = useReads.subscribe((now, before) => {
    const isLike = (other) => now.answers === other?.answers && now.records === other.records;
    if (isLike(before) || isLike(loaded)) return;
    clearTimeout(timer);
    // The initial state is an account that has ended, or whose copy is still to be loaded.
    if (now !== useReads.getInitialState()) timer = setTimeout(() => remember(NAME, copyOf(now)));
  });
  return stopTogether(stopListening, () => clearTimeout(timer));
}
