import { dateText } from "@bedside/rules/time";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Row from "../common/Row";
import { describeCause } from "./causes";

const SETTLED = {
  applied: { text: "Applied", tone: "success", icon: "checkmark-circle" },
  dismissed: { text: "Dismissed", tone: "neutral", icon: "archive" },
  refused: { text: "Refused", tone: "danger", icon: "close-circle" },
};

const birthText = (dob) =>
  /^\d{4}-\d\d-\d\d$/.test(dob) ? dateText(dob) : dob;

const MessageCard = ({ message, onPress }) => {
  const { timeText } = useWardClock();
  const { identity, status, cause, problem, type, sender } = message;
  const critical = status === "held" && message.criticalValues.length > 0;
  const badge = SETTLED[status] ?? {
    text: describeCause(cause).name,
    tone: "warning",
    icon: "pause-circle",
  };
  return (
    <Card tone={critical ? "danger" : badge.tone} onPress={onPress}>
      <Row spread wrap>
        <AppText variant="strong">
          {identity?.name || type || "Unreadable message"}
        </AppText>
        <AppText variant="secondary">{timeText(message.receivedAt)}</AppText>
      </Row>
      {identity && (
        <AppText variant="secondary">
          {`Born ${birthText(identity.dob) || "unknown"} · MRN ${identity.mrn || "unknown"}`}
        </AppText>
      )}
      <Row wrap>
        {critical && (
          <Badge text="Critical value" tone="danger" icon="alert-circle" />
        )}
        <Badge {...badge} />
      </Row>
      {status !== "applied" && <AppText>{problem}</AppText>}
      <AppText variant="secondary">
        {[type, sender, message.controlId].filter(Boolean).join(" · ")}
      </AppText>
    </Card>
  );
};

export default MessageCard;
