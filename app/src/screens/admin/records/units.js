import { unitChanges, unitForm } from "@bedside/rules/forms/records";
import RecordField from "../../../components/admin/RecordField";
import { LINES } from "../../../components/admin/formValues";
import { countText } from "../../../utils/countText";
import { describe } from "./describe";
import users from "./users";

export default describe({
  noun: "unit",
  menu: {
    leads: true,
    section: "Ward",
    title: "Units",
    detail: "Wards and their escalation contacts",
    icon: "business-outline",
  },
  form: unitForm,
  changes: unitChanges,
  summarise: ({ name, escalationUserIds, feedCodes }) => ({
    title: name,
    details: [
      countText(escalationUserIds.length, "escalation contact"),
      feedCodes.join(", "),
    ],
  }),
  fields: [
    { name: "name", label: "Name", required: true },
    {
      name: "escalationUserIds",
      label: "Escalation contacts",
      type: RecordField,
      of: users,
      multiple: true,
      hint: "Alerted when nobody on the unit takes a critical result.",
    },
    {
      name: "feedCodes",
      label: "Feed codes",
      ...LINES,
      autoCapitalize: "characters",
      hint: "What the hospital's HL7 feed calls this unit, one a line.",
    },
  ],
});
