import {
  medicationChanges,
  medicationForm,
} from "@bedside/rules/forms/medication";
import { readPack } from "@bedside/rules/packs";
import { scannedText } from "@bedside/rules/scannedText";
import CodeField from "../../../components/admin/CodeField";
import RecordField from "../../../components/admin/RecordField";
import { LINES } from "../../../components/admin/formValues";
import { describe } from "./describe";
import protocols from "./protocols";

const PACK_CODE = {
  type: CodeField,
  subject: "medication",
  fromScan: (scan) => {
    const { fields, product } = readPack(scan);
    return fields ? product : scannedText(scan);
  },
};

export default describe({
  noun: "medication",
  searchBy: "name, strength or barcode",
  menu: {
    leads: true,
    section: "Catalogue",
    title: "Medications",
    detail: "Products and their barcodes",
    icon: "medkit-outline",
  },
  form: medicationForm,
  changes: medicationChanges,
  blank: () => ({ highAlert: false }),
  summarise: ({ name, strength, highAlert, protocolId }) => ({
    title: name,
    details: [strength],
    badges: [
      highAlert && { text: "High alert", tone: "warning", icon: "people" },
      protocolId && { text: "Protocol", tone: "info", icon: "document-text" },
    ],
  }),
  fields: [
    {
      name: "name",
      label: "Name",
      required: true,
      autoCapitalize: "none",
      hint: "Allergies are checked against it, so include the generic name.",
    },
    {
      name: "strength",
      label: "Strength",
      required: true,
      autoCapitalize: "none",
      hint: "As on the pack, such as 25 mg tablet or 10 mg/mL.",
    },
    { name: "barcode", label: "Barcode", ...PACK_CODE, required: true },
    {
      name: "highAlert",
      label: "High alert: each dose needs a co-signer",
      type: "check",
    },
    { name: "protocolId", label: "Protocol", type: RecordField, of: protocols },
    {
      name: "otherBarcodes",
      label: "Other barcodes",
      ...LINES,
      ...PACK_CODE,
      multiline: true,
      hint: "The same drug and strength from other makers, one a line.",
    },
    {
      name: "ingredients",
      label: "Ingredients",
      ...LINES,
      hint: "For the allergy check, where the name does not give them. One a line.",
    },
    {
      name: "classes",
      label: "Drug classes",
      ...LINES,
      hint: "Also for the allergy check, such as Penicillins. One a line.",
    },
    {
      name: "watchResults",
      label: "Results to watch",
      ...LINES,
      hint: "Shown before a dose is given, such as Potassium. One a line.",
    },
  ],
});
