import { StyleSheet, View } from "react-native";
import { isUnclosed } from "@bedside/rules/escalation";
import { colors, radius, space, tones } from "../../constant/theme";
import useMe from "../../hooks/useMe";
import useWardClock from "../../hooks/useWardClock";
import { openAlert } from "../../navigation/alertTargets";
import { alertTitle } from "../../services/push/wording";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Icon from "../common/Icon";
import Row from "../common/Row";
import { loopState } from "./loopText";
import { RETIRED_LABELS, struck } from "./resultLook";

const KIND_LOOKS = {
  critical: ["alert-circle", "danger"],
  result: ["flask", "neutral"],
  order: ["clipboard", "info"],
  med: ["medkit", "info"],
  task: ["checkbox", "warning"],
};

const AlertCard = ({ alert }) => {
  const userId = useMe().user.id;
  const { now, timeText } = useWardClock();
  const [icon, tone] = KIND_LOOKS[alert.kind] ?? ["notifications", "neutral"];
  const retired =
    alert.kind === "critical" && RETIRED_LABELS[alert.resultStatus];
  const state = alert.status && !retired && loopState(alert, userId, now);
  return (
    <Card
      tone={isUnclosed(alert) ? "danger" : undefined}
      onPress={() => openAlert(alert)}
    >
      <Row gap={space.m} style={styles.top}>
        <View style={[styles.circle, { backgroundColor: tones[tone].fill }]}>
          <Icon name={icon} size={24} color={tones[tone].ink} />
        </View>
        <View style={styles.words}>
          <AppText variant={alert.read ? "body" : "strong"}>
            {alert.patientName ?? alertTitle(alert.kind)}
          </AppText>
          <AppText numberOfLines={4} style={retired && struck}>
            {alert.text}
          </AppText>
          <AppText variant="secondary">
            {alert.bed && `Bed ${alert.bed} · `}
            {timeText(alert.createdAt)}
          </AppText>
          <Row wrap>
            {state && <Badge {...state} />}
            {retired && <Badge text={retired} />}
          </Row>
        </View>
        {!alert.read && (
          <View role="img" aria-label="Unread" style={styles.dot} />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  top: { alignItems: "flex-start" },
  circle: {
    width: 44,
    height: 44,
    borderRadius: radius.pill,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1, gap: 2 },
  dot: {
    width: 10,
    height: 10,
    marginTop: 6,
    borderRadius: radius.pill,
    backgroundColor: colors.action,
  },
});

export default AlertCard;
