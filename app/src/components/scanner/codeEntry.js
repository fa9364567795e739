import { create } from "zustand";

/** `open` while someone is typing a code instead of scanning it. */
export const useCodeEntry = create(() => ({ open: false }));
