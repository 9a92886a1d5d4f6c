import { tallyOf } from "./tally.js";

/** A node:test reporter whose whole output is the run's tally, as JSON. */
export default async function* tallyReporter(events) {
  const tally = tallyOf();
  for await (const { type, data } of events) {
    if (type !== "test:pass" && type !== "test:fail") continue;
    const excuse = data.skip ?? data.todo;
    if (excuse !== undefined) {
      tally.skipped.push(typeof excuse === "string" ? excuse : `no reason given: ${data.name}`);
    } else if (type === "test:fail") {
      if (data.details.error?.failureType !== "subtestsFailed") tally.failed.push(data.name);
    } else if (data.details.type !== "suite") {
      tally.passed += 1;
    }
  }
  yield JSON.stringify(tally);
}
