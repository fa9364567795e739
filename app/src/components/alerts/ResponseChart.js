import { StyleSheet, View } from "react-native";
import { TARGET_SECONDS } from "@bedside/rules/responseTimes";
import { SECOND, durationText } from "@bedside/rules/time";
import { colors, radius, space, tones } from "../../constant/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Row from "../common/Row";

const STEPS = { reach: "Reached", take: "Taken", close: "Closed" };

export const secondsText = (seconds) => {
  if (seconds === null) return "none";
  return seconds < 60 ? `${seconds} s` : durationText(seconds * SECOND);
};

const Bar = ({ label, seconds, scale }) => (
  <Row>
    <AppText variant="secondary" style={styles.label}>
      {label}
    </AppText>
    <View style={styles.track}>
      {seconds !== null && (
        <View
          style={[
            styles.bar,
            { width: `${(100 * seconds) / scale}%` },
            seconds > TARGET_SECONDS && styles.late,
          ]}
        />
      )}
    </View>
    <AppText variant="label" style={styles.figure}>
      {secondsText(seconds)}
    </AppText>
  </Row>
);

/** Median and 90th percentile of each step, on one scale of at least 30 minutes. */
const ResponseChart = ({ times }) => {
  const scale = Math.max(
    TARGET_SECONDS,
    ...Object.values(times).map(({ p90Seconds }) => p90Seconds),
  );
  return Object.entries(STEPS).map(([step, title]) => {
    const { shareWithin30Minutes: share, ...figures } = times[step];
    return (
      <Card key={step}>
        <Row spread wrap>
          <AppText variant="heading">{title}</AppText>
          {share !== null && (
            <AppText variant="strong" tone={share < 1 ? "warning" : "success"}>
              {Math.floor(100 * share)}% within 30 min
            </AppText>
          )}
        </Row>
        <Bar label="Median" seconds={figures.medianSeconds} scale={scale} />
        <Bar label="90th pct" seconds={figures.p90Seconds} scale={scale} />
        <AppText variant="secondary">
          {figures.count} timed, {figures.missed} missed
        </AppText>
      </Card>
    );
  });
};

const styles = StyleSheet.create({
  label: { minWidth: 60 },
  figure: { minWidth: 72, textAlign: "right" },
  track: {
    flex: 1,
    borderRadius: radius.pill,
    backgroundColor: tones.neutral.fill,
    height: space.m,
    overflow: "hidden",
  },
  bar: { height: "100%", minWidth: space.xs, backgroundColor: colors.action },
  late: { backgroundColor: colors.danger },
});

export default ResponseChart;
