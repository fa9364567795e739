import { CHART_READERS, CLINICIAN } from "../../constant/roles";
import BatchDocumentScreen from "../batch/BatchDocumentScreen";
import BatchScreen from "../batch/BatchScreen";
import CaptureScreen from "../images/CaptureScreen";
import ImageScreen from "../images/ImageScreen";
import ImagesScreen from "../images/ImagesScreen";
import ProtocolScreen from "../protocols/ProtocolScreen";
import DocumentScreen from "./DocumentScreen";
import EntriesScreen from "./EntriesScreen";
import InterventionsScreen from "./InterventionsScreen";

const PATIENT_SCREENS = [
  ["Interventions", InterventionsScreen, CHART_READERS],
  ["Assessments", InterventionsScreen, CHART_READERS],
  ["Entries", EntriesScreen, CHART_READERS],
  ["Document", DocumentScreen, CLINICIAN],
  ["Batch", BatchScreen, CLINICIAN],
  ["BatchDocument", BatchDocumentScreen, CLINICIAN],
  ["Images", ImagesScreen, CHART_READERS],
  ["Image", ImageScreen, CHART_READERS],
  ["Capture", CaptureScreen, CLINICIAN],
];

export default [
  ...PATIENT_SCREENS.map(([name, component, roles]) => ({
    name,
    component,
    roles,
    patientData: true,
  })),
  { name: "Protocol", component: ProtocolScreen, roles: CHART_READERS },
];
