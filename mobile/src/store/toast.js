import { create } from "zustand";

export const useToast = create(() => ({ toast: null }));

// A new object each time, so that the same text shown twice restarts its timer.
export const showToast = (text) => useToast.setState({ toast: { text } });

export const hideToast = () => useToast.setState({ toast: null });
