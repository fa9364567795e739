import { create } from "zustand";

export const CONNECTION_NEEDED = "Connection needed to record.";

export const useConnection = create(() => ({ online: true }));
