export * from "./accounts.js";
export * from "./attendance.js";
export * from "./complaints.js";
export * from "./dateRange.js";
export * from "./errors.js";
export * from "./fields.js";
