import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Row from "../common/Row";
import PrintButtons from "./PrintButtons";
import TubeSummary from "./TubeSummary";
import { tubeHistory } from "./tubeHistory";
import { needsRedraw } from "./worklist";

const toneOf = (tube) => {
  if (needsRedraw(tube)) return "warning";
  if (tube.replacedAt) return undefined;
  return { pending: "info", collected: "success" }[tube.status];
};

const TubeHistoryCard = ({ tube, sheets, collects, admitted }) => {
  const { timeText } = useWardClock();
  const pending = admitted && tube.status === "pending";
  const drawn = tube.status === "collected" && !tube.replacedAt;
  const redrawable = admitted && (drawn || needsRedraw(tube));
  const action = (title, onPress) => (
    <Button
      title={title}
      label={`${title}: ${tube.test}`}
      variant="outline"
      onPress={onPress}
    />
  );
  return (
    <Card tone={toneOf(tube)}>
      <TubeSummary tube={tube} showDue />
      <View style={styles.history}>
        {tubeHistory(tube).map(({ at, by, text }, index) => (
          <AppText key={index} variant="secondary">
            <AppText variant="label">{timeText(at)} </AppText>
            {by ? `${text} · ${by}` : text}
          </AppText>
        ))}
      </View>
      {pending && (
        <PrintButtons
          key={tube.id}
          kind="labels"
          patientId={tube.patientId}
          specimenIds={[tube.id]}
        />
      )}
      {(redrawable || (drawn && collects)) && (
        <Row wrap>
          {redrawable && action("Redraw", () => sheets.redraw(tube))}
          {drawn && collects && action("Notes", () => sheets.notes(tube))}
        </Row>
      )}
    </Card>
  );
};

const styles = StyleSheet.create({
  history: {
    gap: space.xs,
    marginVertical: space.xs,
    paddingTop: space.s,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
});

export default TubeHistoryCard;
