import { create } from "zustand";

import { watchNetwork } from "../device/network";

const useConnection = create(() => ({ online: true }));

export const useOnline = () => useConnection((state) => state.online);

export const isOnline = () => useConnection.getState().online;

export const trackConnection = () => watchNetwork((online) => useConnection.setState({ online }));
