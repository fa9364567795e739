import { ROLES } from "@bedside/rules/forms/records";
import { ADMIN } from "../../constant/roles";
import { recordScreens } from "../admin/recordScreens";
import HeldMessageScreen from "./HeldMessageScreen";
import HeldMessagesScreen from "./HeldMessagesScreen";
import testCodes from "./testCodes";

export default [
  {
    name: "HeldMessages",
    component: HeldMessagesScreen,
    roles: ADMIN,
    patientData: true,
    adminMenu: {
      section: "Ward",
      title: "Hospital feed",
      detail: "Held HL7 messages, and when the feed last spoke",
      icon: "git-network-outline",
    },
  },
  // A fallback contact of any role may be alerted to a held critical value.
  {
    name: "HeldMessage",
    component: HeldMessageScreen,
    roles: ROLES,
    patientData: true,
  },
  ...recordScreens(testCodes),
];
