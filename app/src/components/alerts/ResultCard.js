import { StyleSheet } from "react-native";
import { rangeOf, valueWithUnit } from "@bedside/rules/resultFlags";
import useWardClock from "../../hooks/useWardClock";
import { openScreen } from "../../navigation/navigationRef";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Row from "../common/Row";
import { RETIRED_LABELS, drawText, resultBadge, struck } from "./resultLook";

const WAITING = { open: "Not taken", owned: "Taken, not closed" };

/** One result in a list. */
const ResultCard = ({ result }) => {
  const { timeText } = useWardClock();
  const badge = resultBadge(result);
  const range = rangeOf(result);
  const waiting = WAITING[result.loopStatus];
  const retired = RETIRED_LABELS[result.status] && struck;
  const details = [
    timeText(result.resultedAt),
    range && `range ${range}`,
    drawText(result, timeText),
  ];
  return (
    <Card
      tone={waiting && "danger"}
      onPress={() => openScreen("CriticalResult", { resultId: result.id })}
    >
      {result.patientName && (
        <AppText variant="secondary">
          {result.patientName} · Bed {result.bed}
        </AppText>
      )}
      <Row spread wrap>
        <AppText variant="strong" style={[styles.part, retired]}>
          {result.name}
        </AppText>
        <AppText
          variant="strong"
          tone={badge?.tone}
          numberOfLines={3}
          style={[styles.part, retired]}
        >
          {valueWithUnit(result)}
        </AppText>
      </Row>
      <AppText variant="secondary">
        {details.filter(Boolean).join(" · ")}
      </AppText>
      {(badge || waiting || result.correctsId) && (
        <Row wrap>
          {badge && <Badge {...badge} />}
          {result.correctsId && <Badge text="Corrected" tone="info" />}
          {waiting && <Badge text={waiting} tone="danger" icon="time" />}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ part: { flexShrink: 1 } });

export default ResultCard;
