import { ACCESS, FIX_TIMEOUT_MS } from "../constants/evidence";

const ACCESS_BY_STATE = { granted: ACCESS.GRANTED, prompt: ACCESS.UNASKED, denied: ACCESS.DENIED };

const queryPermission = () => navigator.permissions.query({ name: "geolocation" });

const askForPosition = (options) =>
  new Promise((resolve, reject) => {
    navigator.geolocation.getCurrentPosition(resolve, reject, options);
  });

export async function checkLocationAccess() {
  if (!window.isSecureContext) return ACCESS.INSECURE_PAGE;
  return ACCESS_BY_STATE[(await queryPermission()).state];
}

export async function askLocationAccess() {
  const access = await checkLocationAccess();
  if (access !== ACCESS.UNASKED) return access;
  // Only asking for a position prompts. Its timeout starts once the person has answered.
  return askForPosition({ timeout: 1 }).then(
    () => ACCESS.GRANTED,
    (error) => (error.code === error.PERMISSION_DENIED ? ACCESS.DENIED : ACCESS.GRANTED),
  );
}

// The timeout only stops the receiver; the caller's own has fired by then.
export const readPosition = () =>
  askForPosition({ enableHighAccuracy: true, maximumAge: 0, timeout: 2 * FIX_TIMEOUT_MS });
