import { create } from "zustand";

export const useToastStore = create(() => ({ toast: null }));

/** `tone` is "info", "success", "warning" or "error". A new toast replaces the one on screen. */
export const showToast = (text, tone = "info") => useToastStore.setState({ toast: { text, tone } });

export const hideToast = () => useToastStore.setState({ toast: null });
