import Report from "../../components/admin/Report";
import { ADMIN } from "../../constant/roles";
import AdminScreen from "./AdminScreen";
import AuditLogScreen from "./AuditLogScreen";
import OrderScreen from "./OrderScreen";
import { recordScreens, withProps } from "./recordScreens";
import medications from "./records/medications";
import orders from "./records/orders";
import organisation from "./records/organisation";
import patients from "./records/patients";
import protocols from "./records/protocols";
import templates from "./records/templates";
import units from "./records/units";
import users from "./records/users";

const RECORDS = [
  patients,
  orders,
  users,
  units,
  medications,
  templates,
  protocols,
  organisation,
];

const reportRoute = (name, { report, ...menu }) => ({
  name,
  component: withProps(Report, { name: report, title: menu.title }),
  adminMenu: { section: "Reports", ...menu },
});

export default [
  { name: "Admin", component: AdminScreen },
  ...RECORDS.flatMap(recordScreens),
  { name: "Order", component: OrderScreen, patientData: true },
  reportRoute("MedicationReport", {
    report: "medications",
    title: "Medication safety",
    detail: "Scan rates, overrides and blocked doses",
    icon: "shield-checkmark-outline",
  }),
  reportRoute("SpecimenReport", {
    report: "specimens",
    title: "Specimen collection",
    detail: "Collections, misses and redraws",
    icon: "flask-outline",
  }),
  {
    name: "AuditLog",
    component: AuditLogScreen,
    patientData: true,
    adminMenu: {
      section: "Reports",
      title: "Audit log",
      detail: "Who did what, and what was refused",
      icon: "reader-outline",
    },
  },
].map((route) => ({ ...route, roles: ADMIN }));
