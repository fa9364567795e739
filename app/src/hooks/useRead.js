import { useEffect, useRef } from "react";
import { useNavigation } from "@react-navigation/native";
import { useQuery, useQueryClient } from "@tanstack/react-query";

/**
 * Reads from the cache at once, and keeps it fresh while the screen is in front. The focus is
 * asked for, not watched, because watching it would redraw a whole list at every tap.
 */
const useRead = (query, options) => {
  const navigation = useNavigation();
  const client = useQueryClient();
  const read = { enabled: true, ...query, ...options };

  const latest = useRef(read);
  useEffect(() => {
    latest.current = read;
  });
  useEffect(
    () =>
      navigation.addListener("focus", () => {
        if (latest.current.enabled) client.prefetchQuery(latest.current);
      }),
    [navigation, client],
  );

  return useQuery({
    ...read,
    enabled: () => read.enabled && navigation.isFocused(),
  });
};

export default useRead;
