import { stopTogether } from "../utils/stopTogether";
import { onForeground } from "./foreground";

// A page served over plain HTTP has none.
const workers = __DEV__ ? undefined : navigator.serviceWorker;

/** Keeps the app and one language's catalogue for use without a network. */
export function keepAppFiles(language) {
  workers?.register(`/offline-${language}.js`).catch(() => {});
}

/**
 * Fetches a new release in the background, for the next start. One that arrives before the person
 * has touched this page is taken at once. Returns a way to stop.
 */
export function watchForRelease() {
  if (!workers) return () => {};
  const listening = new AbortController();
  const options = { signal: listening.signal };
  const stop = () => listening.abort();
  if (workers.controller) {
    workers.addEventListener("controllerchange", () => window.location.reload(), options);
    for (const type of ["pointerdown", "keydown", "input", "click"]) {
      window.addEventListener(type, stop, { ...options, capture: true });
    }
  }

  const check = () => workers.ready.then((registration) => registration.update()).catch(() => {});
  if (workers.controller) check();
  // An app on the home screen can stay open for weeks.
  return stopTogether(stop, onForeground(check));
}
