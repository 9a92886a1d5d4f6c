// The source of every translation. The first five parts hold the messages of the rules and the API.
import errors from "./errors.js";
import accounts from "./accounts.js";
import attendance from "./attendance.js";
import corrections from "./corrections.js";
import complaints from "./complaints.js";
import shell from "./shell.js";
import signIn from "./signIn.js";
import capture from "./capture.js";
import today from "./today.js";
import days from "./days.js";
import requests from "./requests.js";
import complaintScreens from "./complaintScreens.js";

export const ENGLISH_PARTS = [
  errors,
  accounts,
  attendance,
  corrections,
  complaints,
  shell,
  signIn,
  capture,
  today,
  days,
  requests,
  complaintScreens,
];

export const english = {
  pluralOf: (count) => (count === 1 ? "one" : "other"),
  sentences: Object.assign({}, ...ENGLISH_PARTS),
};
