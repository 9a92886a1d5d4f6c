import { z } from "zod";
import { ERROR, fieldProblems, message, textFault } from "#rules";
import { checkedBy, refusals } from "../schemas.js";
import { lookUpSubmission } from "./receipts.js";

export const KEY_MAX = 255;
const HEADER = "idempotency-key";

function keyProblem(key) {
  const fault = textFault(key, { min: 0, max: KEY_MAX, exact: true });
  if (fault === "tooLong") return message("field.keyTooLong", { max: KEY_MAX });
  return fault && message(`field.${fault}`);
}

/** The `headers` schema of a route that takes a key. */
export const keyHeaders = checkedBy(
  (headers) => fieldProblems({ [HEADER]: keyProblem(headers[HEADER]) }),
  {
    [HEADER]: z.string().optional().meta({
      maxLength: KEY_MAX,
      description: "Makes a retry safe: the same key and content are saved once",
    }),
  },
);

export const keyOf = (request) => request.headers[HEADER] || null;

export async function submissionRoutes(app, { db }) {
  app.get("/submissions/:key", {
    schema: {
      summary: "Find out whether the caller's write with this Idempotency-Key was saved",
      params: checkedBy(({ key }) => fieldProblems({ key: keyProblem(key) }), { key: z.string() }),
      response: {
        200: z.object({
          saved: z.boolean(),
          kind: z.string().nullable().describe("Which write it was"),
          record: z
            .looseObject({})
            .nullable()
            .describe("What that write answers, as it is now; null if the caller cannot read it"),
        }),
        ...refusals([ERROR.INVALID_INPUT]),
      },
    },
    handler: ({ caller, params }) => lookUpSubmission(db, caller, params.key),
  });
}
