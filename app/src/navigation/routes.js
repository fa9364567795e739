import admin from "../screens/admin/routes";
import alerts from "../screens/alerts/routes";
import collections from "../screens/collections/routes";
import documentation from "../screens/documentation/routes";
import feed from "../screens/feed/routes";
import mar from "../screens/mar/routes";
import patients from "../screens/patients/routes";
import profile from "../screens/profile/routes";

/**
 * Every screen, as `{name, component, roles}` with, where they apply:
 * `patientData` (screenshots are blocked), `useBadge` (a tab's count), and
 * `adminMenu: {title, detail, icon}` (the Admin tab lists it).
 */
export const ROUTES = [
  ...patients,
  ...mar,
  ...alerts,
  ...collections,
  ...documentation,
  ...profile,
  ...admin,
  ...feed,
];

export const routesFor = (role) =>
  ROUTES.filter(({ roles }) => roles.includes(role));
