import { create } from "zustand";

export const useToast = create(() => ({ toast: null }));

// A new object each time, so that the same message shown twice restarts its timer.
export const showToast = (message) => useToast.setState({ toast: { message } });

export const hideToast = () => useToast.setState({ toast: null });
