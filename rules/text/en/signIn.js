export default {
  "signIn.appName": "Operator Attendance",
  "signIn.tagline": "Attendance and workplace complaints",
  "signIn.employeeCode": "Employee ID",
  "signIn.password": "Password",
  "signIn.keep": "Keep me signed in",
  "signIn.keepHint": "Only on your own phone",
  "signIn.submit": "Sign in",
  "signIn.slow": "The server is slow to answer.",
  "signIn.forgotten": "Forgotten your password? Your administrator can reset it.",

  "account.tag": "Account",
  "account.menu": "Menu",
  "account.unsentWork":
    "Something is not sent, or not confirmed. Signing out deletes it from this phone.",
  "account.signOutAnyway": "Sign out anyway",

  "password.change": "Change Password",
  "password.current": "Current password",
  "password.new": "New password",
  "password.confirm": "Confirm new password",
  "password.mismatch": "Passwords do not match",
  "password.changed": "Password changed",
  "password.changedEarlier": "Your password was changed by an earlier try",
  "password.mayHaveChanged": "Your password may have changed. Remember both until the app knows.",
  "password.temporary": "Choose your own password",

  "submission.slow":
    "The server is slow to answer. You can leave: the app will tell you the result.",
  "submission.unknown": "Not known yet if this was saved. The app is finding out.",
  "submission.notSent": "Not sent. Try again.",
  "submission.earlierSaved": "An earlier try got through. Later changes may be missing from it.",

  "error.NO_CONNECTION": "No connection",
  "error.UNEXPECTED_ANSWER":
    "The server could not be reached. If this Wi-Fi has a sign-in page, open it first.",
  "error.NO_SERVER_ADDRESS":
    "This app was built without an HTTPS server address. Tell your administrator.",
  "error.verbatim": "{english}",
};
