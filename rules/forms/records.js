import { z } from "zod";
import { isTimeZone } from "../time.js";
import {
  changesTo,
  choice,
  code,
  date,
  flag,
  id,
  listOf,
  optional,
  text,
} from "./fields.js";

export const ROLES = ["clinician", "phlebotomist", "admin"];
export const SEXES = ["female", "male", "other", "unknown"];
export const RESUS_STATUSES = ["Full", "DNR", "DNI", "Limited"];
export const PATIENT_STATUSES = ["admitted", "discharged"];

export const organisationForm = z.object({
  name: text(),
  timeZone: text().refine(
    isTimeZone,
    "Must be a time zone name, such as Europe/London.",
  ),
});
export const organisationChanges = changesTo(organisationForm);

export const unitForm = z.object({
  name: text(),
  escalationUserIds: listOf(id).default([]),
  feedCodes: listOf(text()).default([]),
});
export const unitChanges = changesTo(unitForm);

export const userForm = z.object({
  authSubject: text(255),
  displayName: text(),
  role: choice(ROLES),
  canCosign: flag.default(false),
  unitIds: listOf(id, 500).default([]),
  badgeCode: optional(code),
});
export const userChanges = changesTo(userForm, { active: flag });

export const patientForm = z.object({
  unitId: id,
  mrn: text(64),
  name: text(),
  dob: date,
  sex: choice(SEXES),
  bed: text(40),
  wristbandCode: code,
  allergies: listOf(text()).default([]),
  resusStatus: choice(RESUS_STATUSES),
});
export const patientChanges = changesTo(patientForm, {
  status: choice(PATIENT_STATUSES),
});
