import { patientCount } from "../../utils/patientCount";
import AppText from "../common/AppText";
import Notice from "../common/Notice";
import BatchPatient from "./BatchPatient";

const BatchOutcome = ({ saved, refused }) => (
  <>
    {refused.length > 0 && (
      <Notice tone="danger" text={`Not saved for ${patientCount(refused)}.`} />
    )}
    {refused.map(({ patient, refusal }) => (
      <BatchPatient key={patient.id} patient={patient} tone="danger">
        <AppText variant="label" tone="danger">
          {refusal.message}
        </AppText>
      </BatchPatient>
    ))}
    {saved.length > 0 && (
      <Notice tone="success" text={`Saved for ${patientCount(saved)}.`} />
    )}
    {saved.map(({ patient }) => (
      <BatchPatient key={patient.id} patient={patient} tone="success" />
    ))}
  </>
);

export default BatchOutcome;
