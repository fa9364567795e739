import { QueryClient } from "@tanstack/react-query";
import { DAY } from "@bedside/rules/time";

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { retry: false, gcTime: DAY, networkMode: "always" },
    // A write is never held back to be sent later, unseen.
    mutations: { networkMode: "always", gcTime: 0 },
  },
});
