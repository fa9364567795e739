import { queryClient } from "../queryClient";
import { useSession } from "../session";

const running = new Set();
const wanted = new Set();

/**
 * Refetches the queries whose key starts with a topic, or all of them. A read already on its
 * way may predate the change, so another follows it; a burst of changes costs two reads.
 */
export const refreshTopic = async (topic) => {
  const filter = topic ? { queryKey: [topic] } : {};
  wanted.add(topic);
  if (running.has(topic)) return;
  running.add(topic);
  while (wanted.delete(topic)) {
    const refetchType = useSession.getState().token ? "active" : "none";
    const overtaken = queryClient.isFetching({ ...filter, type: "active" }) > 0;
    if (overtaken && refetchType === "active") wanted.add(topic);
    await queryClient.invalidateQueries(
      { ...filter, refetchType },
      { cancelRefetch: false },
    );
  }
  running.delete(topic);
};
