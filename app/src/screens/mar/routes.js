import { CHART_READERS, CLINICIAN } from "../../constant/roles";
import AdministerScreen from "./AdministerScreen";
import MarScreen from "./MarScreen";

export default [
  { name: "Mar", component: MarScreen, roles: CHART_READERS },
  { name: "Administer", component: AdministerScreen, roles: CLINICIAN },
].map((route) => ({ ...route, patientData: true }));
