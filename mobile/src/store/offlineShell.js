import { keepAppFiles, watchForRelease } from "../device/appFiles";
import { useLanguage } from "../utils/text";

/** Lets the app open without a network, in whichever language it last spoke. */
export function trackOfflineShell() {
  const stops = [useLanguage.subscribe(({ code }) => keepAppFiles(code)), watchForRelease()];
  return () => stops.forEach((stop) => stop());
}
