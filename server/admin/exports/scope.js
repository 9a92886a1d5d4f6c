import { isMonth } from "#rules";
import { PlainError } from "../../errors.js";
import { requireAccount } from "../../people/changes.js";
import { requireSite } from "../../sites/sites.js";

export function checkMonth(month) {
  if (!isMonth(month)) throw new PlainError(`"${month}" is not a month written as yyyy-mm`);
}

/** What `--code` and `--site` name; each is undefined if left out. */
export const readScope = async (executor, { code, site }) => ({
  account: code === undefined ? undefined : await requireAccount(executor, code),
  site: site === undefined ? undefined : await requireSite(executor, site),
});
