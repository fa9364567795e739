import { StyleSheet } from "react-native";
import { space } from "../../constant/theme";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import useWardClock from "../../hooks/useWardClock";
import { openScreen } from "../../navigation/navigationRef";
import { firstStepsQuery } from "../../services/recordService";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Button from "../common/Button";
import Card from "../common/Card";
import LinkCard from "../common/LinkCard";
import Row from "../common/Row";
import Section from "../common/Section";

const STEPS = [
  { key: "units", text: "Create a unit", opens: "UnitForm" },
  { key: "users", text: "Assign a clinician to it", opens: "UserRecords" },
  { key: "patients", text: "Admit a patient", opens: "PatientForm" },
  { key: "medications", text: "Add a medication", opens: "MedicationForm" },
  { key: "orders", text: "Place an order", opens: "OrderForm" },
];

/** What an empty organisation needs, in order. It goes away with the first order. */
const FirstSteps = () => {
  const done = useRead(firstStepsQuery).data;
  const { organisation } = useMe();
  const { now, timeText } = useWardClock();
  if (!done) return null;
  const next = STEPS.find(({ key }) => !done[key]);
  return (
    <Section title="First steps">
      <LinkCard
        icon="time-outline"
        title={`Time zone: ${organisation.timeZone}`}
        detail={`Every time in the app is shown in it. Change it if the ward's clock does not read ${timeText(now)}.`}
        onPress={() => openScreen("OrganisationForm")}
      />
      <Card style={styles.steps}>
        {STEPS.map(({ key, text }, index) => (
          <Row key={key} spread>
            <AppText
              variant={key === next.key ? "strong" : "body"}
              style={styles.step}
            >
              {index + 1}. {text}
            </AppText>
            {done[key] && <Badge text="Done" tone="success" icon="checkmark" />}
          </Row>
        ))}
        <Button title={next.text} onPress={() => openScreen(next.opens)} />
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({
  steps: { gap: space.m },
  step: { flexShrink: 1 },
});

export default FirstSteps;
