import useWardClock from "../../hooks/useWardClock";
import { useConnection } from "../../services/connection";
import Notice from "./Notice";
import { usableData } from "./QueryState";

const CacheBanner = ({ query }) => {
  const online = useConnection((connection) => connection.online);
  const { timeText } = useWardClock();
  if (!usableData(query) || (online && !query.isError)) return null;
  return (
    <Notice
      strip
      tone="warning"
      icon="cloud-offline"
      text={`Last updated ${timeText(query.dataUpdatedAt)}`}
    />
  );
};

export default CacheBanner;
