import {
  TEMPLATE_KINDS,
  templateChanges,
  templateForm,
} from "@bedside/rules/forms/template";
import QuestionsField from "../../../components/admin/QuestionsField";
import { LINES } from "../../../components/admin/formValues";
import { capitalise, wordOptions } from "../../../utils/options";
import { countText } from "../../../utils/countText";
import { describe } from "./describe";

export default describe({
  noun: "template",
  searchBy: "name or kind",
  menu: {
    section: "Catalogue",
    title: "Templates",
    detail: "Intervention and assessment forms",
    icon: "list-outline",
  },
  form: templateForm,
  changes: templateChanges,
  summarise: ({ name, kind, fields }) => ({
    title: name,
    details: [capitalise(kind), countText(fields.length, "field")],
  }),
  fields: [
    { name: "name", label: "Name", required: true },
    {
      name: "kind",
      label: "Kind",
      type: "chips",
      options: wordOptions(TEMPLATE_KINDS),
      required: true,
    },
    {
      name: "fields",
      label: "Fields",
      type: QuestionsField,
      hint: "Entries already made keep the fields that they were made with.",
      toValue: (fields = []) =>
        fields.map((field) => ({
          ...field,
          options: LINES.toValue(field.options),
        })),
      toInput: (fields) =>
        fields.map(({ options, ...field }) => ({
          ...field,
          ...(field.type === "choice" && { options: LINES.toInput(options) }),
        })),
    },
  ],
});
