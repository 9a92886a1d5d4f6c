import { z } from "zod";
import { API_ERRORS, ERROR } from "#rules";

/**
 * An input that `findProblems` judges, so that the server refuses exactly what the app's forms do,
 * in the same words. `shape` then picks and tidies the fields, and describes them for OpenAPI.
 */
export const checkedBy = (findProblems, shape) =>
  z.preprocess((input, context) => {
    for (const [field, message] of Object.entries(findProblems(input ?? {}) ?? {})) {
      context.addIssue({ code: "custom", path: [field], message });
    }
    return input;
  }, z.object(shape));

/** Its limits are only described here: zod would count UTF-16 units, and the rules count characters. */
export const trimmedText = (maxLength, minLength = 1) =>
  z.string().trim().meta({ minLength, maxLength });

export const blankAsNull = (maxLength) =>
  trimmedText(maxLength, 0)
    .nullish()
    .transform((text) => text || null);

export const timestamp = z.string().meta({ format: "date-time" });
export const day = z.string().meta({ format: "date" });
export const noContent = z.undefined().describe("Done");

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR)),
    message: z.string().describe("Fit to show to a person"),
    fields: z.record(z.string(), z.string()).optional().describe("A message for each bad field"),
  })
  .meta({ id: "Error" });

/** The responses for these error codes, keyed by status. */
export function refusals(codes, extraFields) {
  const statuses = new Set(codes.map((code) => API_ERRORS[code].status));
  return Object.fromEntries(
    [...statuses].map((status) => {
      const matching = codes.filter((code) => API_ERRORS[code].status === status);
      const shape = extraFields ? errorSchema.extend(extraFields) : errorSchema;
      const schema = shape.refine(({ code }) => matching.includes(code));
      return [status, schema.describe(matching.join(", "))];
    }),
  );
}
