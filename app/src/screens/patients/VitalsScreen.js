import { VITALS, vitalsForm } from "@bedside/rules/forms/vital";
import ChartForm from "../../components/patients/ChartForm";
import { RATIO_KEYS } from "../../constant/keyboards";
import { recordVitals } from "../../services/summaryService";

const FIELDS = Object.entries(VITALS).map(([name, { label, hint }]) => ({
  name,
  label,
  suffix: hint,
  ...(name === "BP" ? { keyboardType: RATIO_KEYS } : { type: "number" }),
}));

const VitalsScreen = ({ route }) => (
  <ChartForm
    title="Record vitals"
    patientId={route.params.patientId}
    schema={vitalsForm}
    fields={FIELDS}
    send={recordVitals}
  />
);

export default VitalsScreen;
