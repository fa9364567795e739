import { createHmac } from "node:crypto";
import { z } from "zod";
import { ROLES } from "@bedside/rules/forms/records";
import { Refusal } from "@bedside/rules/refusals";
import { scannedText } from "@bedside/rules/scannedText";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, requireIds, updateVersioned } from "../db/rows.js";
import { idShape, recordShape } from "../http/shapes.js";
import { adminIds } from "./staff.js";

export const userShape = recordShape({
  authSubject: z.string(),
  displayName: z.string(),
  role: z.enum(ROLES),
  canCosign: z.boolean(),
  unitIds: z.array(idShape),
  hasBadge: z.boolean(),
  active: z.boolean(),
});

export const presentUser = ({ badgeHash, ...user }) => ({
  ...user,
  hasBadge: Boolean(badgeHash),
});

export const hashBadge = ({ hashKey }, badgeCode) =>
  createHmac("sha256", hashKey)
    .update(scannedText(badgeCode))
    .digest("base64url");

const toColumns = async (write, { badgeCode, ...fields }) => {
  await requireIds(write, "units", fields.unitIds, "unitIds");
  if (badgeCode === undefined) return fields;
  const badgeHash = badgeCode && hashBadge(write.organisation, badgeCode);
  return { ...fields, badgeHash };
};

export const createUser = async (write, fields) => {
  const user = await insertRow(write, "users", await toColumns(write, fields));
  write.audit("user.create", "User", user, {
    role: user.role,
    unitIds: user.unitIds,
  });
  await write.emit("userChanged", { before: null, user });
  return user;
};

const requireAnAdminRemains = async (write) => {
  // Without this lock, two admins could each remove the other.
  await write.db
    .selectFrom("organisations")
    .select("id")
    .where("id", "=", write.orgId)
    .forNoKeyUpdate()
    .execute();
  if ((await adminIds(write)).length === 0) throw new Refusal("last-admin");
};

export const changeUser = async (write, before, changes) => {
  const columns = await toColumns(write, changes);
  const user = await updateVersioned(write, "users", before.id, columns);
  if (before.role === "admin") await requireAnAdminRemains(write);
  write.audit("user.change", "User", user, {
    ...changedFields(before, user),
    ...(before.badgeHash !== user.badgeHash && { badgeChanged: true }),
  });
  write.changed("me", user.id);
  await write.emit("userChanged", { before, user });
  return user;
};
