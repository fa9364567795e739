import Badge from "../common/Badge";
import Card from "../common/Card";
import PatientDetails from "../common/PatientDetails";
import ResusBadge from "../common/ResusBadge";
import Row from "../common/Row";
import NameAndBed from "./NameAndBed";

const PatientCard = ({ patient, similarName, onPress }) => {
  const { hasCritical, dueCount, overdueCount } = patient;
  const discharged = patient.status === "discharged";
  const onTimeCount = dueCount - overdueCount;
  return (
    <Card tone={hasCritical ? "danger" : undefined} onPress={onPress}>
      <NameAndBed patient={patient} />
      <PatientDetails patient={patient} />
      <Row wrap gap={6}>
        {discharged && <Badge text="Discharged" tone="danger" icon="exit" />}
        {hasCritical && <Badge text="Critical" tone="danger" icon="ellipse" />}
        <ResusBadge status={patient.resusStatus} />
        {!discharged && onTimeCount > 0 && (
          <Badge text={`${onTimeCount} due`} tone="info" icon="medkit" />
        )}
        {!discharged && overdueCount > 0 && (
          <Badge text={`${overdueCount} overdue`} tone="danger" icon="time" />
        )}
        {similarName && (
          <Badge text="Similar name" tone="warning" icon="people" />
        )}
      </Row>
    </Card>
  );
};

export default PatientCard;
