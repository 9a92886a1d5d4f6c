import { device } from "./device";

// The server is on a network with no internet.
const report = (listener) =>
  listener({ isConnected: device.isConnected, isInternetReachable: false });

export default {
  configure: jest.fn(),
  addEventListener(listener) {
    device.networkListeners.add(listener);
    report(listener);
    return () => device.networkListeners.delete(listener);
  },
  refresh: async () => device.networkListeners.forEach(report),
};
