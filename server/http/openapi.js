// `node server/http/openapi.js` rewrites docs/openapi.json from the routes' schemas.
import { readFileSync, writeFileSync } from "node:fs";
import swagger from "@fastify/swagger";
import Fastify from "fastify";
import { jsonSchemaTransform, jsonSchemaTransformObject } from "fastify-type-provider-zod";
import { ERROR } from "#rules";
import { ANYONE } from "../auth/guard.js";
import { errorSchema, refusals } from "../schemas.js";
import { api } from "./api.js";

export const OPENAPI_FILE = new URL("../../docs/openapi.json", import.meta.url);

/** Adds what the guard and the error handler answer, which no route declares itself. */
function describeRoute(document) {
  const { access } = document.route.config ?? {};
  const guarded = access !== ANYONE;
  const roleCodes = access ? [ERROR.WRONG_ROLE] : [];
  const schema = {
    ...document.schema,
    description: guarded ? `For ${access ?? "both role"}s.` : "Needs no token.",
    security: guarded ? [{ token: [] }] : [],
    response: {
      ...(guarded && refusals([ERROR.SESSION_EXPIRED, ERROR.ACCOUNT_DISABLED, ...roleCodes])),
      ...document.schema.response,
      default: errorSchema.describe("TOO_LARGE (413), INTERNAL (500), UNAVAILABLE (503)"),
    },
  };
  return jsonSchemaTransform({ ...document, schema });
}

/** The zod adapter emits an input twin of every named schema, used or not. */
function withUsedSchemas(document) {
  const openapi = jsonSchemaTransformObject(document);
  const { components } = openapi;
  const used = Object.entries(components.schemas).filter(([name]) => !name.endsWith("Input"));
  return { ...openapi, components: { ...components, schemas: Object.fromEntries(used) } };
}

export async function describeApi() {
  const { version } = JSON.parse(readFileSync(new URL("../../package.json", import.meta.url)));
  const app = Fastify();
  await app.register(swagger, {
    openapi: {
      openapi: "3.1.0",
      info: { title: "Operator Attendance Grievance", version },
      components: { securitySchemes: { token: { type: "http", scheme: "bearer" } } },
    },
    transform: describeRoute,
    transformObject: withUsedSchemas,
  });
  await app.register(api);
  await app.ready();
  return app.swagger();
}

if (process.argv[1] === import.meta.filename) {
  const { format, resolveConfig } = await import("prettier");
  const style = { ...(await resolveConfig(OPENAPI_FILE)), parser: "json" };
  writeFileSync(OPENAPI_FILE, await format(JSON.stringify(await describeApi()), style));
}
