import { keepAppFiles, watchForRelease } from "../device/appFiles";
import { stopTogether } from "../utils/stopTogether";
import { useLanguage } from "../utils/text";

/** Lets the app open without a network, in whichever language it last spoke. */
export function trackOfflineShell() {
  return stopTogether(
    useLanguage.subscribe(({ code }) => keepAppFiles(code)),
    watchForRelease(),
  );
}
