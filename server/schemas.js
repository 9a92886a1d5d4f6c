import { z } from "zod";
import { ERROR, ERROR_STATUS, message, PAGE_SIZE_DEFAULT, PAGE_SIZE_MAX } from "#rules";

/**
 * An input that `findProblems` judges, so that the server refuses exactly what the app's forms do,
 * in the same words. `shape` then picks and tidies the fields, and describes them for OpenAPI.
 */
export const checkedBy = (findProblems, shape) =>
  z.preprocess((input, context) => {
    for (const [field, text] of Object.entries(findProblems(input ?? {}) ?? {})) {
      context.addIssue({ code: "custom", path: [field], message: text.key, text });
    }
    return input;
  }, z.object(shape));

const withoutBlanks = (query) =>
  Object.fromEntries(Object.entries(query).filter(([, value]) => value !== ""));

/** Like `checkedBy`, for a query string, in which a blank parameter counts as absent. */
export const queryCheckedBy = (findProblems, shape) =>
  z.preprocess(withoutBlanks, checkedBy(findProblems, shape));

/** The problem with a value that may be left out. */
export const ifGiven = (value, findProblem) => (value === undefined ? null : findProblem(value));

export const pageSizeProblem = (limit) =>
  limit === undefined || (/^[1-9]\d*$/.test(limit) && Number(limit) <= PAGE_SIZE_MAX)
    ? null
    : message("field.badLimit", { max: PAGE_SIZE_MAX });

export const pageSize = z
  .string()
  .transform(Number)
  .default(PAGE_SIZE_DEFAULT)
  .describe(`1 to ${PAGE_SIZE_MAX}. Default: ${PAGE_SIZE_DEFAULT}`);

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

const text = z
  .object({ key: z.string(), values: z.record(z.string(), z.unknown()).optional() })
  .meta({ id: "Text", description: "A sentence of the catalogue, to say in another language" });

export const errorSchema = z
  .object({
    code: z.enum(Object.keys(ERROR)),
    message: z.string().describe("Fit to show to a person"),
    text,
    fields: z.record(z.string(), z.string()).optional().describe("A message for each bad field"),
    fieldTexts: z.record(z.string(), text).optional(),
  })
  .meta({ id: "Error" });

/** The responses for these error codes, keyed by status. */
export function refusals(codes, extraFields) {
  const statuses = new Set(codes.map((code) => ERROR_STATUS[code]));
  return Object.fromEntries(
    [...statuses].map((status) => {
      const matching = codes.filter((code) => ERROR_STATUS[code] === status);
      const shape = extraFields ? errorSchema.extend(extraFields) : errorSchema;
      const schema = shape.refine(({ code }) => matching.includes(code));
      return [status, schema.describe(matching.join(", "))];
    }),
  );
}
