import { StyleSheet } from "react-native";
import { space } from "../../constant/theme";
import Badge from "../common/Badge";
import Card from "../common/Card";
import CheckField from "../common/CheckField";
import PatientDetails from "../common/PatientDetails";
import Row from "../common/Row";

/** A patient to tick. `children` are more badges. */
const PatientTick = ({ patient, similarName, children, ...tick }) => (
  <Card selected={tick.value} style={styles.card}>
    <CheckField label={`${patient.name} · ${patient.bed}`} {...tick} />
    <PatientDetails patient={patient} withMrn />
    <Row wrap gap={6}>
      {patient.status === "discharged" && (
        <Badge text="Discharged" tone="danger" icon="exit" />
      )}
      {similarName && (
        <Badge text="Similar name" tone="warning" icon="people" />
      )}
      {children}
    </Row>
  </Card>
);

const styles = StyleSheet.create({
  card: { paddingTop: space.xs, paddingBottom: space.m, gap: 0 },
});

export default PatientTick;
