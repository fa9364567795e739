import { ScrollView, StyleSheet } from "react-native";
import { allergyLabels } from "@bedside/rules/allergyLabels";
import { colors, column, space } from "../../constant/theme";
import AppText from "./AppText";
import Badge from "./Badge";
import PatientDetails from "./PatientDetails";
import ResusBadge from "./ResusBadge";
import Row from "./Row";

const ALLERGY_LOOKS = {
  allergy: { tone: "danger", icon: "warning" },
  unchecked: { tone: "danger", icon: "warning" },
  none: { tone: "neutral" },
  unrecorded: { tone: "warning", icon: "help-circle" },
};

/** Past `maxHeight` it scrolls, so that large text never pushes the task off the screen. */
const PatientBanner = ({ patient, maxHeight }) => (
  <ScrollView
    tabIndex={0}
    style={[styles.banner, { maxHeight }]}
    contentContainerStyle={styles.content}
  >
    <Row spread wrap>
      <AppText variant="heading" style={styles.name}>
        {patient.name}
      </AppText>
      <AppText variant="secondary">Bed {patient.bed}</AppText>
    </Row>
    <PatientDetails patient={patient} withMrn />
    <Row wrap gap={6}>
      {patient.status === "discharged" && (
        <Badge text="Discharged" tone="danger" icon="exit" />
      )}
      {allergyLabels(patient.allergies).map(({ text, kind }, index) => (
        <Badge key={index} text={text} {...ALLERGY_LOOKS[kind]} />
      ))}
      <ResusBadge status={patient.resusStatus} />
    </Row>
  </ScrollView>
);

const styles = StyleSheet.create({
  banner: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  content: {
    ...column,
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  name: { flexShrink: 1 },
});

export default PatientBanner;
