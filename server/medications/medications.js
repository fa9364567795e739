import { sql } from "kysely";
import { productCodes, readPack } from "@bedside/rules/packs";
import { Refusal } from "@bedside/rules/refusals";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, requireRow, updateVersioned } from "../db/rows.js";

const ownerOfCodes = async ({ db, orgId }, codes) => {
  const { rows } = await sql`
    select medications.*, code from "medicationCodes" codes
    join medications on medications.id = "medicationId"
    where codes."orgId" = ${orgId} and code = any(${codes}::text[]) limit 1
  `.execute(db);
  return rows[0];
};

/** The medication that a barcode, in any of its forms, or a hyphenated NDC stands for. */
export const findMedicationByCode = (context, code) =>
  ownerOfCodes(context, [readPack(code).product]);

const claimCodes = async (write, medication) => {
  const { id, barcode } = medication;
  const codes = productCodes(medication);
  await write.db
    .deleteFrom("medicationCodes")
    .where("medicationId", "=", id)
    .execute();
  const owner = await ownerOfCodes(write, codes);
  if (owner) {
    const isMain = productCodes({ barcode }).includes(owner.code);
    throw Refusal.ofField(
      isMain ? "barcode" : "otherBarcodes",
      `${owner.name} ${owner.strength} already has this barcode.`,
      "duplicate",
    );
  }
  await sql`
    insert into "medicationCodes" select ${write.orgId}, unnest(${codes}::text[]), ${id}
  `.execute(write.db);
};

const requireProtocol = (write, { protocolId }) =>
  protocolId && requireRow(write, "protocols", protocolId, "protocolId");

export const createMedication = async (write, fields) => {
  await requireProtocol(write, fields);
  const medication = await insertRow(write, "medications", fields);
  await claimCodes(write, medication);
  write.audit("medication.create", "Medication", medication);
  return medication;
};

export const changeMedication = async (write, before, changes) => {
  await requireProtocol(write, changes);
  const medication = await updateVersioned(
    write,
    "medications",
    before.id,
    changes,
  );
  await claimCodes(write, medication);
  write.audit(
    "medication.change",
    "Medication",
    medication,
    changedFields(before, medication),
  );
  write.changed("patients");
  return medication;
};
