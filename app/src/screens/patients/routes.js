import { CHART_READERS, COLLECTORS } from "../../constant/roles";
import FindPatientScreen from "./FindPatientScreen";
import PatientListScreen from "./PatientListScreen";
import PatientSummaryScreen from "./PatientSummaryScreen";

export default [
  {
    name: "Patients",
    component: PatientListScreen,
    roles: CHART_READERS,
    patientData: true,
  },
  {
    name: "PatientSummary",
    component: PatientSummaryScreen,
    roles: CHART_READERS,
    patientData: true,
  },
  {
    name: "FindPatient",
    component: FindPatientScreen,
    roles: COLLECTORS,
    patientData: true,
  },
];
