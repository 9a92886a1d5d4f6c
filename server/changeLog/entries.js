/** A query for the logged changes: with `userId` only that person's, with `before` only older ones. */
export const selectChanges = (executor, { userId, before }) =>
  executor
    .selectFrom("changeLog")
    .select(["id", "at", "by", "command", "subject", "field", "from", "to"])
    .$if(userId != null, (query) => query.where("userId", "=", userId))
    .$if(before !== undefined, (query) => query.where("at", "<", before));
