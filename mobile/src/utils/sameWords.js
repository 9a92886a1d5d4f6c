const wordsOf = (text) =>
  (text ?? "")
    .toLowerCase()
    .replace(/[\s.,!?\u0964]+/g, " ")
    .trim();

/** Whether two texts differ only in letter case, spacing and the marks that end a phrase. */
export const hasSameWords = (a, b) => wordsOf(a) === wordsOf(b);
