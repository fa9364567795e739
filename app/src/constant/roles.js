export { ROLES as ALL_STAFF } from "@bedside/rules/forms/records";

export const ADMIN = ["admin"];
export const CLINICIAN = ["clinician"];
export const CHART_READERS = ["clinician", "admin"];
export const COLLECTORS = ["clinician", "phlebotomist"];
