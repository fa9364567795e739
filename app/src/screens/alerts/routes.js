import { useQuery } from "@tanstack/react-query";
import { ADMIN, ALL_STAFF } from "../../constant/roles";
import { alertSummaryQuery } from "../../services/alertService";
import AlertSettingsScreen from "./AlertSettingsScreen";
import AlertsScreen from "./AlertsScreen";
import CorrectResultScreen from "./CorrectResultScreen";
import CoverageScreen from "./CoverageScreen";
import CriticalReportScreen from "./CriticalReportScreen";
import CriticalResultScreen from "./CriticalResultScreen";
import EnterResultScreen from "./EnterResultScreen";
import EscalationScreen from "./EscalationScreen";
import ResultsScreen from "./ResultsScreen";

const useUnreadCount = () => useQuery(alertSummaryQuery).data?.unread;

const forStaff = { roles: ALL_STAFF, patientData: true };
const forAdmin = { roles: ADMIN, patientData: true };

export default [
  {
    name: "Alerts",
    component: AlertsScreen,
    ...forStaff,
    useBadge: useUnreadCount,
  },
  { name: "CriticalResult", component: CriticalResultScreen, ...forStaff },
  { name: "AlertSettings", component: AlertSettingsScreen, roles: ALL_STAFF },
  { name: "EnterResult", component: EnterResultScreen, ...forAdmin },
  { name: "CorrectResult", component: CorrectResultScreen, ...forAdmin },
  {
    name: "Results",
    component: ResultsScreen,
    ...forAdmin,
    adminMenu: {
      section: "Ward",
      title: "Results",
      detail: "Enter, correct and withdraw",
      icon: "flask",
    },
  },
  {
    name: "Coverage",
    component: CoverageScreen,
    roles: ADMIN,
    adminMenu: {
      section: "Ward",
      title: "Coverage",
      detail: "Who can be reached now, and a test alert",
      icon: "radio",
    },
  },
  {
    name: "Escalation",
    component: EscalationScreen,
    roles: ADMIN,
    adminMenu: {
      title: "Escalation",
      detail: "Times and fallback contacts for critical results",
      icon: "arrow-up-circle",
    },
  },
  {
    name: "CriticalReport",
    component: CriticalReportScreen,
    roles: ADMIN,
    adminMenu: {
      section: "Reports",
      title: "Critical result times",
      detail: "Time to reach, take and close",
      icon: "stats-chart",
    },
  },
];
