import { z } from "zod";
import { unitChanges, unitForm } from "@bedside/rules/forms/records";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, requireIds, updateVersioned } from "../db/rows.js";
import { recordRoutes } from "../http/recordRoutes.js";
import { ALL_STAFF } from "../http/roles.js";
import { idShape, recordShape } from "../http/shapes.js";

const requireContacts = (write, { escalationUserIds }) =>
  requireIds(write, "users", escalationUserIds, "escalationUserIds");

const create = async (write, fields) => {
  await requireContacts(write, fields);
  const unit = await insertRow(write, "units", fields);
  write.audit("unit.create", "Unit", unit);
  write.changed("me");
  return unit;
};

const change = async (write, before, changes) => {
  await requireContacts(write, changes);
  const unit = await updateVersioned(write, "units", before.id, changes);
  write.audit("unit.change", "Unit", unit, changedFields(before, unit));
  write.changed("me");
  return unit;
};

export default {
  routes: recordRoutes({
    path: "/units",
    table: "units",
    noun: "unit",
    form: unitForm,
    changes: unitChanges,
    shape: recordShape({
      name: z.string(),
      escalationUserIds: z.array(idShape),
      feedCodes: z.array(z.string()),
    }),
    searchIn: ["name"],
    readers: ALL_STAFF,
    create,
    change,
  }),
};
