import { ALL_STAFF } from "../../constant/roles";
import ProfileScreen from "./ProfileScreen";

export default [
  { name: "Profile", component: ProfileScreen, roles: ALL_STAFF },
];
