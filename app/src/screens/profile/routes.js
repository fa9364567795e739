import { ALL_STAFF } from "../../constant/roles";
import ProfileScreen from "./ProfileScreen";
import UnsentScreen from "./UnsentScreen";

export default [
  { name: "Profile", component: ProfileScreen, roles: ALL_STAFF },
  {
    name: "Unsent",
    component: UnsentScreen,
    roles: ALL_STAFF,
    patientData: true,
  },
];
