import { durationText, ms } from "@bedside/rules/time";
import useRead from "../../hooks/useRead";
import useWardClock from "../../hooks/useWardClock";
import { feedStatusQuery } from "../../services/feedService";
import Notice from "../common/Notice";

const FeedStatus = () => {
  const { data: feed } = useRead(feedStatusQuery);
  const { now, timeText } = useWardClock();
  if (!feed) return null;
  const { lastHeardAt, port } = feed;
  const heard = lastHeardAt
    ? `Last message ${timeText(lastHeardAt)}, ${durationText(ms(now) - ms(lastHeardAt))} ago.`
    : "No message has arrived yet.";
  const off = port ? "" : " This server was started without --mllp-port.";
  return <Notice strip icon="pulse" text={heard + off} />;
};

export default FeedStatus;
