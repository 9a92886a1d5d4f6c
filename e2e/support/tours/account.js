export async function tourAccount(app, phone, visit) {
  const { supervisor } = await app.addTeam();
  await visit("sign-in", "Sign in");
  await phone.signIn({ ...supervisor, password: "wrong" });
  await visit("sign-in-refused", "Invalid credentials");
  await phone.signIn(supervisor);

  await phone.tap("Menu");
  await visit("menu", "Sign out");
  await phone.tap("Change Password");
  await phone.tap("Save");
  await visit("change-password", "New password is required");
  await phone.tap("Back");
  await phone.fromMenu("Sign out");
}
