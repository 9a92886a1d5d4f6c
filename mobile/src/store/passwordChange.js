import { message } from "@oag/rules";

import { postPassword } from "../api/calls/account";
import { refreshProfile } from "./session";
import { defineSubmission } from "./submissions";

export const passwordChange = defineSubmission({
  name: "password",
  label: message("password.change"),
  send: ({ currentPassword, newPassword }, key) =>
    postPassword({ currentPassword, newPassword }, key),
  onSaved: () => refreshProfile(),
  success: (_record, { edited }) =>
    message(edited ? "password.changedEarlier" : "password.changed"),
});
