import NetInfo from "@react-native-community/netinfo";

import { stopTogether } from "../utils/stopTogether";
import { onForeground } from "./foreground";

/** Reports whether there is a network at all; the server may be on one with no internet. */
export function watchNetwork(listener) {
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const stopListening = NetInfo.addEventListener(({ isConnected }) =>
    listener(isConnected !== false),
  );
  // NetInfo misses changes made while the app is in the background.
  const stopRefreshing = onForeground(() => NetInfo.refresh());
  return stopTogether(stopListening, stopRefreshing);
}
