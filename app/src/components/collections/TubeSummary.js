import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Row from "../common/Row";
import BadgeRow from "./BadgeRow";
import TubeIcon from "./TubeIcon";
import { dueBadges } from "./dueBadges";
import { handlingText, tubeTitle } from "./tubeWords";

const outcomeBadge = (tube, { timeText }) => {
  if (tube.replacedAt) return { text: "Redrawn", icon: "refresh" };
  if (tube.status === "collected") {
    const text = `Collected ${timeText(tube.collectedAt)}`;
    return { text, tone: "success", icon: "checkmark" };
  }
  return tube.status === "notCollected"
    ? { text: "Not collected", tone: "warning", icon: "close" }
    : { text: "Cancelled", icon: "ban" };
};

/** A tube in a few lines. `position` is its place in the draw; `note` is a badge beside it. */
const TubeSummary = ({ tube, position, note, showDue }) => {
  const clock = useWardClock();
  const pending = tube.status === "pending";
  const badges = pending
    ? [
        ...dueBadges(tube.tests, clock),
        showDue &&
          tube.priority !== "timed" && {
            text: `Due ${clock.timeText(tube.dueAt)}`,
          },
        tube.beforeMedOrderId && {
          text: "Before a dose",
          tone: "info",
          icon: "medkit",
        },
        tube.redrawOfId && { text: "Redraw", icon: "refresh" },
      ]
    : [outcomeBadge(tube, clock)];
  return (
    <Row gap={space.m}>
      {position ? (
        <AppText variant="strong" color={colors.inkMuted}>
          {position}
        </AppText>
      ) : null}
      <TubeIcon type={tube.type} />
      <View style={styles.words}>
        <Row spread wrap>
          <AppText variant="strong">{tubeTitle(tube)}</AppText>
          {note && <Badge text={note} tone="info" />}
        </Row>
        <AppText variant="secondary" color={colors.ink}>
          {tube.test}
        </AppText>
        {pending && (
          <AppText variant="secondary">{handlingText(tube.type)}</AppText>
        )}
        <BadgeRow badges={badges} />
      </View>
    </Row>
  );
};

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });

export default TubeSummary;
