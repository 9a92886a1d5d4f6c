/** A tally counts the tests that passed, names those that failed, and says why each was skipped. */
export function tallyOf({ passed = 0, failed = [], skipped = [] } = {}) {
  return { passed, failed, skipped };
}

export function addTallies(tallies) {
  return {
    passed: tallies.reduce((sum, tally) => sum + tally.passed, 0),
    failed: tallies.flatMap((tally) => tally.failed),
    skipped: tallies.flatMap((tally) => tally.skipped),
  };
}

/** A runner that crashed, or ran nothing, has failed even though none of its tests did. */
export function withExitCode(tally, runner, code) {
  if (tally.failed.length > 0) return tally;
  if (code !== 0) return { ...tally, failed: [`${runner} exited with code ${code}`] };
  if (tally.passed + tally.skipped.length === 0) {
    return { ...tally, failed: [`${runner} found no tests`] };
  }
  return tally;
}

export function tallyOfJest(report) {
  const tally = tallyOf();
  for (const file of report.testResults) {
    const failedBefore = tally.failed.length;
    for (const { status, fullName } of file.assertionResults) {
      if (status === "passed") tally.passed += 1;
      else if (status === "failed") tally.failed.push(fullName);
      else tally.skipped.push(`marked ${status}: ${fullName}`);
    }
    if (file.status === "failed" && tally.failed.length === failedBefore) {
      tally.failed.push(file.name);
    }
  }
  return tally;
}

/** The closing lines of a run, and whether it passed. */
export function summarise({ passed, failed, skipped }, { skipsFail }) {
  const lines = failed.map((name) => `Failed: ${name}`);
  for (const reason of new Set(skipped)) {
    const count = skipped.filter((other) => other === reason).length;
    lines.push(`${skipsFail ? "Failed, as CI allows no skips" : "Skipped"} (${count}): ${reason}`);
  }
  const failures = failed.length + (skipsFail ? skipped.length : 0);
  lines.push(`${passed} passed, ${failures} failed, ${skipsFail ? 0 : skipped.length} skipped`);
  return { text: lines.join("\n"), ok: failures === 0 };
}
