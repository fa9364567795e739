import { CHART_READERS, CLINICIAN, COLLECTORS } from "../../constant/roles";
import CustomListScreen from "./CustomListScreen";
import FindPatientScreen from "./FindPatientScreen";
import PatientListScreen from "./PatientListScreen";
import PatientSummaryScreen from "./PatientSummaryScreen";
import ProblemScreen from "./ProblemScreen";
import VitalsScreen from "./VitalsScreen";

export default [
  { name: "Patients", component: PatientListScreen, roles: CHART_READERS },
  { name: "CustomList", component: CustomListScreen, roles: CHART_READERS },
  {
    name: "PatientSummary",
    component: PatientSummaryScreen,
    roles: CHART_READERS,
  },
  { name: "Vitals", component: VitalsScreen, roles: CLINICIAN },
  { name: "Problem", component: ProblemScreen, roles: CLINICIAN },
  { name: "FindPatient", component: FindPatientScreen, roles: COLLECTORS },
].map((route) => ({ ...route, patientData: true }));
