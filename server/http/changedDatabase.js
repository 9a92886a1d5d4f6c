import { answerError, isFaultOfOurs } from "./errorAnswers.js";
import { oneAtATime } from "./oneAtATime.js";

// Each write makes its own check, so only reads go on meanwhile.
const TRUSTED_MS = 100;

/** Makes the API answer 503 while its database is not the one that it opened, in the same format. */
export function refuseChangedDatabase(app, db) {
  let checkedAt = -Infinity;
  const check = oneAtATime(async () => {
    await db.requireUnchanged();
    checkedAt = performance.now();
  });

  app.addHook("onRequest", (request, reply, done) => {
    const isApiCall = request.routeOptions.schema?.response !== undefined;
    if (!isApiCall || performance.now() - checkedAt < TRUSTED_MS) return done();
    return void check().then(() => done(), done);
  });

  // An upgrade in mid-request makes a sound query fail.
  app.setErrorHandler((error, request, reply) => {
    const answer = (cause) => answerError(cause ?? error, request, reply);
    if (isFaultOfOurs(error)) check().then(answer, answer);
    else answer();
  });
}
