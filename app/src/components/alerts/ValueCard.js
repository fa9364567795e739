import { StyleSheet } from "react-native";
import { rangeOf, valueWithUnit } from "@bedside/rules/resultFlags";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Row from "../common/Row";
import TrendChart from "./TrendChart";
import { RETIRED_LABELS, resultBadge, struck } from "./resultLook";

const LONGEST_HEADLINE = 12;

const ValueCard = ({ result }) => {
  const { timeText } = useWardClock();
  const badge = resultBadge(result);
  const range = rangeOf(result);
  const retired = RETIRED_LABELS[result.status] && struck;
  const before = result.earlier.at(-1);
  return (
    <Card tone={badge?.tone}>
      <Row spread wrap>
        <AppText variant="heading" style={styles.part}>
          {result.name}
        </AppText>
        {badge && <Badge {...badge} />}
      </Row>
      <Row wrap style={styles.value}>
        <AppText
          variant={
            result.value.length > LONGEST_HEADLINE ? "strong" : "display"
          }
          tone={badge?.tone}
          style={[styles.part, retired]}
        >
          {result.value}
        </AppText>
        <AppText variant="secondary" style={styles.part}>
          {[result.unit, range && `range ${range}`].filter(Boolean).join(" · ")}
        </AppText>
      </Row>
      {!retired && (
        <TrendChart results={[...result.earlier, result]} tone={badge?.tone} />
      )}
      <AppText variant="secondary">
        Resulted {timeText(result.resultedAt)}
      </AppText>
      <AppText variant="secondary" numberOfLines={3}>
        {before
          ? `Before: ${before.unit === result.unit ? before.value : valueWithUnit(before)} · ${timeText(before.resultedAt)}`
          : "No earlier value"}
      </AppText>
      {result.notes && <AppText>{result.notes}</AppText>}
    </Card>
  );
};

const styles = StyleSheet.create({
  value: { alignItems: "baseline" },
  part: { flexShrink: 1 },
});

export default ValueCard;
