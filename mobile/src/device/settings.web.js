export const SETTINGS_HINT =
  "Allow it in this site's settings, at the left of the address bar, then try again.";

// A page cannot open the browser's settings.
export const openSettings = null;
