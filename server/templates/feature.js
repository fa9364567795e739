import { z } from "zod";
import {
  FIELD_TYPES,
  TEMPLATE_KINDS,
  templateChanges,
  templateForm,
} from "@bedside/rules/forms/template";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, json, updateVersioned } from "../db/rows.js";
import { recordRoutes } from "../http/recordRoutes.js";
import { CHART_READERS } from "../http/roles.js";
import { recordShape } from "../http/shapes.js";

const templateShape = recordShape({
  kind: z.enum(TEMPLATE_KINDS),
  name: z.string(),
  fields: z.array(
    z.object({
      key: z.string(),
      label: z.string(),
      type: z.enum(FIELD_TYPES),
      options: z.array(z.string()).optional(),
      required: z.boolean(),
    }),
  ),
});

const columns = (template) => ({
  ...template,
  fields: template.fields && json(template.fields),
});

const create = async (write, fields) => {
  const template = await insertRow(write, "templates", columns(fields));
  write.audit("template.create", "Template", template);
  write.changed("templates");
  return template;
};

const change = async (write, before, changes) => {
  const template = await updateVersioned(
    write,
    "templates",
    before.id,
    columns(changes),
  );
  write.audit(
    "template.change",
    "Template",
    template,
    changedFields(before, template),
  );
  write.changed("templates");
  write.changed("documentation");
  return template;
};

export default {
  routes: recordRoutes({
    path: "/templates",
    table: "templates",
    noun: "template",
    form: templateForm,
    changes: templateChanges,
    shape: templateShape,
    searchIn: ["name", "kind"],
    readers: CHART_READERS,
    create,
    change,
  }),
};
