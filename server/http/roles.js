import { ROLES } from "@bedside/rules/forms/records";

export const ADMIN = ["admin"];
export const CLINICIAN = ["clinician"];
export const CHART_READERS = ["clinician", "admin"];
export const COLLECTORS = ["clinician", "phlebotomist"];
export const ALL_STAFF = ROLES;

/** Needs no token. */
export const PUBLIC = [];
