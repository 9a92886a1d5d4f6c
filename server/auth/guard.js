import { ERROR } from "#rules";
import { ApiError } from "../errors.js";
import { renewSession, requireCaller, sha256 } from "./sessions.js";

export const ANYONE = "anyone";

/**
 * Sets `request.caller`, before any body is read. Every route needs a token unless its
 * `config.access` is ANYONE; where that names a role, the token must have it.
 */
export function guardRoutes(app, db) {
  app.decorateRequest("caller", null);
  app.addHook("onRequest", async (request) => {
    const { access } = request.routeOptions.config;
    if (access === ANYONE || request.is404) return;
    const token = /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
    if (!token) throw new ApiError(ERROR.SESSION_EXPIRED);
    request.caller = await requireCaller(db.read, { tokenHash: sha256(token) });
    renewSession(db, request.caller);
    if (access && access !== request.caller.role) throw new ApiError(ERROR.WRONG_ROLE);
  });
}
