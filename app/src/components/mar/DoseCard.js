import { Pressable, StyleSheet } from "react-native";
import { matchAllergies } from "@bedside/rules/allergies";
import { doseTime, hasEnded, isOverdue } from "@bedside/rules/schedule";
import { durationText, ms } from "@bedside/rules/time";
import { TARGET, pressedStyle, space } from "../../constant/theme";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Row from "../common/Row";
import PrnUse from "./PrnUse";
import { STATUS_LOOKS, orderLine, recordedLine } from "./doseWords";
import { awaitsEffect } from "./marGroups";

const badge = (text, tone, icon) => ({ text, tone, icon });

const badgesToGive = ({ patient }, order, dose, now) => [
  dose &&
    isOverdue(dose, now) &&
    badge(`${durationText(now - ms(dose.scheduledAt))} late`, "danger", "time"),
  matchAllergies(patient.allergies, order.medication).blocking.length > 0 &&
    badge("Allergy: do not give", "danger", "warning"),
  hasEnded(order, now) && badge("Order ended", "neutral", "stop-circle"),
  dose &&
    order.status === "new" &&
    badge("Not acknowledged", "warning", "eye-off"),
  order.medication.highAlert && badge("High alert", "warning", "people"),
];

const badgesOfRecord = (order, dose, now) => [
  dose.scanOverride && badge("Time overridden", "warning", "time"),
  dose.cosignedBy && badge("Co-signed", "success", "people"),
  awaitsEffect(order, dose, now) && badge("Record the effect", "info", "pulse"),
];

const timeOf = (order, dose) => {
  if (dose) return dose.givenAt ?? dose.scheduledAt;
  return order.status === "new"
    ? order.startAt
    : doseTime(order, order.dosesScheduled);
};

/** One dose, or an order without one. `children` are its controls. */
const DoseCard = ({ mar, order, dose, onPress, children }) => {
  const { now, timeText } = useWardClock();
  const isRecorded = dose && dose.status !== "due";
  const time = timeOf(order, dose);
  const badges = [
    ...(isRecorded
      ? badgesOfRecord(order, dose, now)
      : badgesToGive(mar, order, dose, now)),
    dose?.history?.some(({ kind }) => kind === "inError") &&
      badge("Entered in error", "neutral", "arrow-undo"),
  ].filter(Boolean);
  const line = isRecorded ? recordedLine(order, dose) : orderLine(order);

  return (
    <Card
      tone={
        dose && isOverdue(dose, now)
          ? "danger"
          : STATUS_LOOKS[dose?.status ?? "due"].tone
      }
    >
      <Pressable
        role={onPress && "button"}
        disabled={!onPress}
        onPress={onPress}
        style={({ pressed }) => [styles.summary, pressed && pressedStyle]}
      >
        <Row spread wrap>
          <AppText variant="heading" style={styles.name}>
            {order.medication.name}
          </AppText>
          {time && <AppText variant="heading">{timeText(time)}</AppText>}
        </Row>
        <AppText variant="secondary">{line}</AppText>
        {isRecorded && dose.reason && (
          <AppText variant="secondary">{dose.reason}</AppText>
        )}
        {order.prn && !dose && <PrnUse mar={mar} order={order} />}
        {badges.length > 0 && (
          <Row wrap gap={6}>
            {badges.map((look) => (
              <Badge key={look.text} {...look} />
            ))}
          </Row>
        )}
      </Pressable>
      {children}
    </Card>
  );
};

const styles = StyleSheet.create({
  summary: { minHeight: TARGET, gap: space.xs },
  name: { flexShrink: 1 },
});

export default DoseCard;
