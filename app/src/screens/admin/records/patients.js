import {
  RESUS_STATUSES,
  SEXES,
  patientChanges,
  patientForm,
} from "@bedside/rules/forms/records";
import { dateText } from "@bedside/rules/time";
import CodeField from "../../../components/admin/CodeField";
import PatientActions from "../../../components/admin/PatientActions";
import UnitField from "../../../components/admin/UnitField";
import { LINES } from "../../../components/admin/formValues";
import PrintButtons from "../../../components/collections/PrintButtons";
import { wordOptions } from "../../../utils/options";
import { describe } from "./describe";

export default describe({
  noun: "patient",
  searchBy: "name, MRN or bed",
  historyBy: "patientId",
  patientData: true,
  menu: {
    leads: true,
    section: "Ward",
    title: "Patients",
    detail: "Admit, transfer and discharge",
    icon: "bed-outline",
  },
  form: patientForm,
  changes: patientChanges,
  createAction: "Admit",
  Actions: PatientActions,
  followUp: ({ record, input }) =>
    input.wristbandCode && (
      <PrintButtons kind="wristband" patientId={record.id} />
    ),
  isPatient: true,
  summarise: (patient, { unitName }) => ({
    title: patient.name,
    details: [
      `Born ${dateText(patient.dob)}`,
      `MRN ${patient.mrn}`,
      `${unitName(patient.unitId) ?? "Unknown unit"}, bed ${patient.bed}`,
    ],
    badges: [
      patient.status === "discharged" && { text: "Discharged", icon: "exit" },
    ],
  }),
  fields: [
    {
      name: "name",
      label: "Name",
      required: true,
      autoCapitalize: "words",
      placeholder: "FAMILY, Given",
    },
    { name: "mrn", label: "MRN", required: true, autoCapitalize: "none" },
    { name: "dob", label: "Date of birth", type: "date", required: true },
    {
      name: "sex",
      label: "Sex",
      type: "chips",
      options: wordOptions(SEXES),
      required: true,
    },
    {
      name: "unitId",
      label: "Unit",
      type: UnitField,
      required: true,
      propsFor: (values, saved) =>
        saved && { hint: "To transfer, choose the new unit and bed." },
    },
    { name: "bed", label: "Bed", required: true, autoCapitalize: "characters" },
    {
      name: "wristbandCode",
      label: "Wristband code",
      type: CodeField,
      subject: "wristband",
      printable: true,
      required: true,
    },
    {
      name: "allergies",
      label: "Allergies",
      ...LINES,
      hint: 'One a line, or "NKDA" if there are none. Left empty, they show as not recorded.',
    },
    {
      name: "resusStatus",
      label: "Resuscitation status",
      type: "chips",
      options: RESUS_STATUSES,
      required: true,
    },
  ],
});
