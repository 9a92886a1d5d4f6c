import { ERROR, message, MINUTE_MS } from "#rules";
import { prepare } from "../db/executor.js";
import { ApiError } from "../errors.js";
import { foldedKey } from "../matchKeys.js";
import { sha256 } from "./sessions.js";

const WINDOW_MS = 15 * MINUTE_MS;
const CODE_FAILURES_MAX = 10;
const ADDRESS_FAILURES_MAX = 1000;

// Hashed, because people sometimes type their password where the code belongs.
export const codeSubject = (employeeCode) => `code:${sha256(foldedKey(employeeCode))}`;
const addressSubject = (address) => `address:${address}`;

// A count that outlasts a window from now was made under a wrong clock, and is void.
const isLive = (eb, $) =>
  eb.and([
    eb("failureCounts.expiresAt", ">", $.now),
    eb("failureCounts.expiresAt", "<=", $.latestExpiry),
  ]);

// The spare minute is for servers whose clocks differ a little.
const liveAt = (now) => ({ now, latestExpiry: now + WINDOW_MS + MINUTE_MS });

const liveCounts = prepare((db, $) =>
  db
    .selectFrom("failureCounts")
    .selectAll()
    .where("subject", "in", [$.code, $.address])
    .where((eb) => isLive(eb, $)),
);
const deleteCount = prepare((db, $) =>
  db.deleteFrom("failureCounts").where("subject", "=", $.subject),
);

const addFailure = (nextExpiry) =>
  prepare((db, $) =>
    db
      .insertInto("failureCounts")
      .values({ subject: $.subject, failures: 1, expiresAt: $.expiresAt })
      .onConflict((conflict) =>
        conflict.column("subject").doUpdateSet((eb) => {
          const whileLive = (value, otherwise) =>
            eb.case().when(isLive(eb, $)).then(value).else(otherwise).end();
          return {
            failures: whileLive(eb("failureCounts.failures", "+", 1), 1),
            expiresAt: whileLive(eb.ref(nextExpiry), eb.ref("excluded.expiresAt")),
          };
        }),
      ),
  );

// A code's count lasts from its latest failure; an address's, from its first.
const addCodeFailure = addFailure("excluded.expiresAt");
const addAddressFailure = addFailure("failureCounts.expiresAt");

function tooManyAttempts(waitMs) {
  const minutes = Math.ceil(waitMs / MINUTE_MS);
  return new ApiError(ERROR.TOO_MANY_ATTEMPTS, {
    text: message("error.retryInMinutes", { count: minutes }),
    retryAfterSeconds: Math.ceil(waitMs / 1000),
  });
}

export async function refuseIfThrottled(executor, { employeeCode, address }) {
  const now = Date.now();
  const code = codeSubject(employeeCode);
  const counts = await liveCounts(executor, {
    code,
    address: addressSubject(address),
    ...liveAt(now),
  });
  const waits = counts
    .filter(
      (row) => row.failures >= (row.subject === code ? CODE_FAILURES_MAX : ADDRESS_FAILURES_MAX),
    )
    .map((row) => row.expiresAt - now);
  if (waits.length > 0) throw tooManyAttempts(Math.max(...waits));
}

export async function countFailure(tx, { employeeCode, address }) {
  const now = Date.now();
  const times = { ...liveAt(now), expiresAt: now + WINDOW_MS };
  await addCodeFailure(tx, { subject: codeSubject(employeeCode), ...times });
  await addAddressFailure(tx, { subject: addressSubject(address), ...times });
}

export const clearThrottle = (tx, employeeCode) =>
  deleteCount(tx, { subject: codeSubject(employeeCode) });

export const sweepFailureCounts = (tx, now) =>
  tx
    .deleteFrom("failureCounts")
    .where((eb) => eb.not(isLive(eb, liveAt(now))))
    .execute();
