import { problemForm } from "@bedside/rules/forms/chart";
import ChartForm from "../../components/patients/ChartForm";
import { addProblem } from "../../services/summaryService";

const FIELDS = [
  { name: "text", label: "Problem", required: true },
  { name: "onset", label: "Onset", type: "date" },
];

const ProblemScreen = ({ route }) => (
  <ChartForm
    title="Add problem"
    patientId={route.params.patientId}
    schema={problemForm}
    fields={FIELDS}
    send={addProblem}
  />
);

export default ProblemScreen;
