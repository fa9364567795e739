import { ALL_STAFF, COLLECTORS } from "../../constant/roles";
import { recordScreens } from "../admin/recordScreens";
import CollectScreen from "./CollectScreen";
import CollectionsScreen from "./CollectionsScreen";
import SpecimensScreen from "./SpecimensScreen";
import tubeRecords from "./tubeRecords";

const patientScreens = [
  { name: "Collections", component: CollectionsScreen, roles: ALL_STAFF },
  { name: "Collect", component: CollectScreen, roles: COLLECTORS },
  { name: "Specimens", component: SpecimensScreen, roles: ALL_STAFF },
];

export default [
  ...patientScreens.map((route) => ({ ...route, patientData: true })),
  ...recordScreens(tubeRecords),
];
