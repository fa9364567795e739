import { z } from "zod";
import { changesTo, choice, flag, listOf, optional, text } from "./fields.js";

export const TEMPLATE_KINDS = ["intervention", "assessment"];
export const FIELD_TYPES = ["number", "text", "choice", "bool"];

const MAX_FIELDS = 50;
const MAX_OPTIONS = 50;

const indexOfRepeat = (texts) => {
  const folded = texts.map((each) => each.toLowerCase());
  return folded.findIndex((each, index) => folded.indexOf(each) < index);
};

const optionsProblem = (options) => {
  if (!options?.length) return "A choice needs at least one option.";
  const repeat = indexOfRepeat(options);
  return repeat < 0 ? null : `"${options[repeat]}" is listed twice.`;
};

export const templateFieldForm = z
  .object({
    key: text(64).refine((key) => key !== "__proto__", "Choose another key."),
    label: text(),
    type: choice(FIELD_TYPES),
    options: optional(listOf(text(), MAX_OPTIONS)),
    required: flag.default(false),
  })
  .superRefine(({ type, options }, context) => {
    const message = type === "choice" && optionsProblem(options);
    if (message) context.addIssue({ path: ["options"], message });
  })
  .overwrite(({ options, ...field }) =>
    field.type === "choice" ? { ...field, options } : field,
  );

export const templateForm = z.object({
  kind: choice(TEMPLATE_KINDS),
  name: text(),
  fields: listOf(templateFieldForm, MAX_FIELDS).superRefine(
    (fields, context) => {
      const repeat = indexOfRepeat(fields.map(({ key }) => key));
      if (repeat < 0) return;
      context.addIssue({
        path: [repeat, "key"],
        message: "Another field has this key.",
      });
    },
  ),
});
export const templateChanges = changesTo(templateForm);
