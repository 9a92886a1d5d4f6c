import { z } from "zod";
import {
  EMPLOYEE_CODE_MAX,
  ERROR,
  PASSWORD_RULE,
  passwordChangeProblems,
  ROLE,
  say,
  signInProblems,
} from "#rules";
import { checkedBy, noContent, refusals, trimmedText } from "../schemas.js";
import { keyHeaders, keyOf } from "../submissions/routes.js";
import { user } from "../people/routes.js";
import { changePassword, signIn, signOut } from "./credentials.js";
import { ANYONE } from "../auth/guard.js";

const role = z.enum(Object.values(ROLE));

export async function signInRoutes(app, { db }) {
  app.post("/auth/login", {
    config: { access: ANYONE },
    schema: {
      summary: "Sign in",
      body: checkedBy(signInProblems, {
        employeeCode: trimmedText(EMPLOYEE_CODE_MAX),
        password: z.string(),
      }),
      response: {
        200: z.object({ token: z.string(), role, user }),
        ...refusals([
          ERROR.INVALID_INPUT,
          ERROR.INVALID_CREDENTIALS,
          ERROR.ACCOUNT_DISABLED,
          ERROR.NO_ROLE,
          ERROR.TOO_MANY_ATTEMPTS,
        ]),
      },
    },
    handler: (request) => signIn(db, request.body, request.ip),
  });

  app.post("/auth/logout", {
    schema: { summary: "End this session", response: { 204: noContent } },
    async handler(request, reply) {
      await signOut(db, request.caller);
      reply.code(204);
    },
  });

  app.post("/auth/password", {
    schema: {
      summary: "Change the password and end the person's other sessions",
      headers: keyHeaders,
      body: checkedBy(passwordChangeProblems, {
        currentPassword: z.string(),
        newPassword: z.string().describe(say(PASSWORD_RULE)),
      }),
      response: {
        204: noContent,
        ...refusals([ERROR.INVALID_INPUT, ERROR.KEY_REUSED, ERROR.TOO_MANY_ATTEMPTS]),
      },
    },
    async handler(request, reply) {
      await changePassword(db, request.caller, request.body, {
        address: request.ip,
        key: keyOf(request),
      });
      reply.code(204);
    },
  });
}
