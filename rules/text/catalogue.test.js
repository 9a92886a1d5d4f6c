import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { describe, test } from "node:test";
import * as rules from "../index.js";

const { english, ENGLISH_PARTS, LANGUAGES, message, say } = rules;

const ROOT = path.join(import.meta.dirname, "..", "..");
const KEYS = Object.keys(english.sentences);

const without = (items, others) => [...new Set(items)].filter((item) => !others.includes(item));
const matchesIn = (text, pattern) => [...text.matchAll(pattern)].map(([, found]) => found);
const repeated = (items) => items.filter((item, index) => items.indexOf(item) !== index);

function sourcesIn(folder, leftOut) {
  return readdirSync(path.join(ROOT, folder), { recursive: true })
    .map((file) => `${folder}/${file.replaceAll(path.sep, "/")}`)
    .filter((file) => file.endsWith(".js") && !leftOut.test(file))
    .map((file) => readFileSync(path.join(ROOT, file), "utf8"));
}

const wordingsOf = (entry) => (typeof entry === "string" ? [entry] : Object.values(entry));
const parametersOf = (wording) => [...new Set(matchesIn(wording, /\{([^}]*)\}/g))].sort();

for (const [code, { name, load }] of Object.entries(LANGUAGES)) {
  const { pluralOf, sentences } = await load();
  const entries = Object.entries(sentences).filter(([key]) => KEYS.includes(key));

  describe(`The catalogue in ${name} (${code})`, () => {
    test("has every sentence, and no other", () => {
      const keys = Object.keys(sentences);
      assert.deepEqual(
        { missing: without(KEYS, keys), surplus: without(keys, KEYS) },
        { missing: [], surplus: [] },
      );
    });

    test("gives each wording the parameters of the English one", () => {
      for (const [key, entry] of entries) {
        const expected = parametersOf(wordingsOf(english.sentences[key]).at(-1));
        for (const wording of wordingsOf(entry)) {
          assert.ok(wording.trim(), `${key} is empty`);
          assert.deepEqual({ [key]: parametersOf(wording) }, { [key]: expected });
        }
      }
    });

    test("has the plural forms that its rule chooses, and only for a count", () => {
      const forms = [...new Set(Array.from({ length: 200 }, (_, count) => pluralOf(count)))].sort();
      for (const [key, entry] of entries) {
        const source = english.sentences[key];
        if (typeof entry === "string" && typeof source === "string") continue;
        assert.match(wordingsOf(source).at(-1), /\{count\}/, `${key} has no count`);
        const given = typeof entry === "string" ? [] : Object.keys(entry).sort();
        assert.deepEqual({ [key]: given }, { [key]: forms });
      }
    });

    test("chooses a plural form as Unicode's rules do", () => {
      const unicode = new Intl.PluralRules(code);
      for (let count = 0; count < 200; count++) {
        assert.equal(pluralOf(count), unicode.select(count), `for ${count}`);
      }
    });

    if (code === "en") return;
    test("leaves no sentence in English", () => {
      const hasWords = (wording) => /[a-z]/i.test(wording.replace(/\{\w+\}/g, ""));
      const untranslated = entries.filter(([key, entry]) =>
        wordingsOf(entry).some(
          (wording) => hasWords(wording) && wordingsOf(english.sentences[key]).includes(wording),
        ),
      );
      assert.deepEqual(untranslated, []);
    });
  });
}

test("no key is defined in two English parts", () => {
  assert.deepEqual(repeated(ENGLISH_PARTS.flatMap(Object.keys)), []);
});

test("a message inside another is said in the same language", async () => {
  const hindi = await LANGUAGES.hi.load();
  const saved = message("update.saved", { status: message("complaintStatus.PENDING") });
  assert.ok(say(saved, hindi).endsWith(hindi.sentences["complaintStatus.PENDING"]));
});

describe("The English catalogue and the code", () => {
  const PUNCHES = Object.keys(rules.PUNCH);
  const STATES = Object.keys(rules.DAY_STATE);
  const USUAL_FAULTS = ["required", "tooLong"];

  // Keys that the code puts together as it runs, with what may stand for the star.
  const FAMILIES = {
    "capture.needs.*": ["location", "photo"],
    "capture.saved.*": PUNCHES,
    "card.*": ["unread", "confidential", "escalated"],
    "complaintStatus.*": rules.STATUSES,
    "complaintType.*": rules.COMPLAINT_TYPES,
    "correct.*": [
      ...["operator.WORKED", "operator.LEAVE"],
      ...rules.CORRECTION_KINDS.map((kind) => `supervisor.${kind}`),
    ],
    "correctionKind.*": rules.CORRECTION_KINDS,
    "correctionStatus.*": rules.CORRECTION_STATUSES,
    "day.*": PUNCHES,
    "dayState.*": STATES,
    "error.*": [
      ...Object.keys(rules.ERROR),
      ...["NO_CONNECTION", "UNEXPECTED_ANSWER", "NO_SERVER_ADDRESS"],
    ],
    "field.*": ["notText", "unstorable"],
    "filter.*": ["from", "to", "unread", "overdue"],
    "flag.*": Object.keys(rules.FLAG),
    "mark.*": rules.MARKS,
    "news.*": ["change", "note"],
    "place.*": Object.keys(rules.PLACE),
    "punch.*": PUNCHES,
    "punch.recorded.*": PUNCHES,
    "punch.refused.*": STATES,
    "punchPhoto.*": PUNCHES,
    "request.do.*": rules.DECISIONS,
    "request.done.*": rules.DECISIONS,
    "role.*": Object.values(rules.ROLE),
    "step.*": ["waiting", "done", "rough", "kept", "failed"],
    "teamGroup.*": ["MISSING", "UNSETTLED", "DUE", "AT_WORK", "DONE", "AWAY"],
    "today.*": PUNCHES,
  };

  // What `textProblem` can find in each field.
  const FIELD_FAULTS = {
    address: ["tooLong"],
    currentPassword: USUAL_FAULTS,
    description: [...USUAL_FAULTS, "tooShort"],
    employeeCode: USUAL_FAULTS,
    newPassword: [...USUAL_FAULTS, "tooShort"],
    note: USUAL_FAULTS,
    password: USUAL_FAULTS,
    reason: USUAL_FAULTS,
    remark: USUAL_FAULTS,
    search: ["tooLong"],
  };

  const code = ["mobile/src", "mobile/plugins", "rules", "server"]
    .flatMap((folder) =>
      sourcesIn(folder, /\.test\.js$|\/testing\/|^rules\/text\/|^server\/admin\//),
    )
    .join("\n");
  const isInCatalogue = (key) => KEYS.some((known) => known.split(".")[0] === key.split(".")[0]);

  const used = [
    ...matchesIn(code, /\b(?:t|message)\(\s*"([^"]+)"/g),
    ...matchesIn(code, /"(\w+(?:\.\w+)+)"/g).filter(isInCatalogue),
    ...Object.entries(FAMILIES).flatMap(([family, members]) =>
      members.map((member) => family.replace("*", member)),
    ),
    ...Object.entries(FIELD_FAULTS).flatMap(([field, faults]) =>
      faults.map((fault) => `${field}.${fault}`),
    ),
  ];

  test("the keys that the code puts together are the ones listed here", () => {
    const families = [
      ...matchesIn(code, /`(\w+(?:\.\w+)*)\.\$\{/g).filter(isInCatalogue),
      ...matchesIn(code, /(?:\blabelOf\(|\bprefix=)"([\w.]+)"/g),
    ].map((prefix) => `${prefix}.*`);
    assert.deepEqual(new Set(families), new Set(Object.keys(FAMILIES)));

    const fields = matchesIn(code, /\btextProblem\([^,]+,\s*\{\s*field: "(\w+)"/g);
    assert.deepEqual(without(fields, Object.keys(FIELD_FAULTS)), []);
  });

  test("every key that the code uses has a sentence", () => {
    assert.deepEqual(without(used, KEYS), []);
  });

  test("every sentence is used", () => {
    assert.deepEqual(without(KEYS, used), []);
  });
});
