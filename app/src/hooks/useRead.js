import { useIsFocused } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";

/** Reads from the cache at once, and keeps it fresh while the screen is in front. */
const useRead = (query, options) =>
  useQuery({ ...query, ...options, subscribed: useIsFocused() });

export default useRead;
