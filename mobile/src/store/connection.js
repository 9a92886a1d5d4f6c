import { create } from "zustand";

import { onForeground } from "../device/foreground";
import { watchNetwork } from "../device/network";
import { stopTogether } from "../utils/stopTogether";

const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((state) => state.online);

export const isOnline = () => useConnection.getState().online;

export const trackConnection = () => watchNetwork((online) => useConnection.setState({ online }));

/** Calls `listener` on reconnecting, and on foreground with a network. Returns a way to stop. */
export function onBackInTouch(listener) {
  return stopTogether(
    onForeground(() => isOnline() && listener()),
    useConnection.subscribe((now, before) => now.online && !before.online && listener()),
  );
}
