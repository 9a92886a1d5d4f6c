import { accountStore } from "./account";

export const useToast = accountStore({ toast: null });

// A new object each time, so that the same message shown twice restarts its timer.
export const showToast = (message) => useToast.setState({ toast: { message } });

export const hideToast = () => useToast.setState({ toast: null });
