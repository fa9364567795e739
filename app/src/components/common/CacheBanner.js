import useWardClock from "../../hooks/useWardClock";
import { useConnection } from "../../services/connection";
import Notice from "./Notice";
import { usableData } from "./QueryState";

const CacheBanner = ({ query }) => {
  const online = useConnection((connection) => connection.online);
  const { now, timeText } = useWardClock();
  if (!usableData(query) || (online && !query.isError)) return null;
  // The query was stamped by the phone's clock, which may be wrong.
  const fetchedAt = now - (Date.now() - query.dataUpdatedAt);
  return (
    <Notice
      strip
      tone="warning"
      icon="cloud-offline"
      text={`Last updated ${timeText(fetchedAt)}`}
    />
  );
};

export default CacheBanner;
