import { existsSync } from "node:fs";
import Fastify from "fastify";
import { guardRoutes } from "../auth/guard.js";
import { KEY_MAX } from "../submissions/routes.js";
import { api } from "./api.js";
import { refuseChangedDatabase } from "./changedDatabase.js";
import {
  answerBrokenRequest,
  answerError,
  answerNotFound,
  formatSchemaErrors,
} from "./errorAnswers.js";
import { parseJsonBody } from "./jsonBody.js";
import { loggingOptions } from "./logging.js";
import { boundUploads } from "./uploads.js";
import { WEB_APP_DIR, webApp } from "./webApp.js";

// Room for the longest text of any call, written as JSON escapes. A punch asks for more.
const BODY_MAX_BYTES = 32 * 1024;
const UPLOADS_MAX_BYTES = 48 * 1024 * 1024;

// A photo may crawl in over a poor signal, but a connection that goes silent is dropped.
const TIMEOUTS = { silenceMs: 20_000, requestMs: 90_000 };

// On every answer; the browser app's files override them. The Helmet plugin is kept to those files,
// because it builds its policy anew for each request.
const DEFAULT_HEADERS = {
  "cache-control": "no-store",
  "content-security-policy": "default-src 'none'; frame-ancestors 'none'",
  "cross-origin-resource-policy": "same-origin",
  "referrer-policy": "no-referrer",
  "x-content-type-options": "nosniff",
};

export function buildApp({
  db,
  settings,
  logStream,
  webAppDir = WEB_APP_DIR,
  timeouts = TIMEOUTS,
  uploadsMaxBytes = UPLOADS_MAX_BYTES,
}) {
  const app = Fastify({
    ...loggingOptions(settings.logLevel, logStream),
    trustProxy: settings.trustedProxies.length > 0 && settings.trustedProxies,
    bodyLimit: BODY_MAX_BYTES,
    routerOptions: { maxParamLength: KEY_MAX },
    connectionTimeout: timeouts.silenceMs,
    requestTimeout: timeouts.requestMs,
    http: { headersTimeout: timeouts.silenceMs, connectionsCheckingInterval: 1000 },
    // A request that reaches a closing server is served, rather than refused in Fastify's words.
    return503OnClosing: false,
    frameworkErrors: answerError,
    clientErrorHandler: answerBrokenRequest,
    schemaErrorFormatter: formatSchemaErrors,
  });
  app.setNotFoundHandler(answerNotFound);
  app.removeAllContentTypeParsers();
  app.addContentTypeParser("*", { parseAs: "buffer" }, parseJsonBody);
  app.addHook("onRequest", (request, reply, done) => {
    reply.headers(DEFAULT_HEADERS);
    done();
  });
  refuseChangedDatabase(app, db);
  guardRoutes(app, db);
  boundUploads(app, uploadsMaxBytes);

  app.register(api, { db });
  if (existsSync(webAppDir)) app.register(webApp, { root: webAppDir });
  return app;
}
