import { postPassword } from "../api/calls";

/** Returns a function that changes the password and can be called again after a failure. */
export function createPasswordChanger() {
  let unconfirmed = null;
  return async ({ currentPassword, newPassword }) => {
    try {
      await postPassword({ currentPassword, newPassword });
    } catch (error) {
      if (error.mayBeSaved) unconfirmed = newPassword;
      const currentIsWrong = error.fields?.currentPassword;
      if (!currentIsWrong || unconfirmed !== newPassword) throw error;
      // An earlier try whose answer was lost may have changed it. This succeeds only if it did.
      unconfirmed = null;
      await postPassword({ currentPassword: newPassword, newPassword });
    }
  };
}
