import { MAX_BATCH_SIZE } from "@bedside/rules/forms/entry";
import { Refusal } from "@bedside/rules/refusals";
import { newId } from "../db/rows.js";
import { reachPatient } from "../http/scopes.js";
import { entrySource, recordEntry } from "./entries.js";

const documentOne = async (write, source, item) => {
  const { patientId } = item;
  try {
    const patient = await reachPatient(write, patientId);
    return {
      patientId,
      entry: await recordEntry(write, patient, source, item),
    };
  } catch (error) {
    if (!(error instanceof Refusal)) throw error;
    write.audit(
      "refused",
      "Route",
      { id: source.batchId, patientId },
      { route: "POST /entries/batch", check: error.check },
    );
    return { patientId, refusal: error.body };
  }
};

/** Saves each patient's entry that passes, and says why the others did not. */
export const recordBatch = async (write) => {
  const { entries } = write.body;
  if (entries.length > MAX_BATCH_SIZE) throw new Refusal("batch-size");
  const byPatient = new Map(entries.map((item) => [item.patientId, item]));
  if (byPatient.size < entries.length) {
    throw Refusal.ofField("entries", "List each patient once.");
  }
  const source = { ...(await entrySource(write)), batchId: newId() };
  const outcomes = new Map();
  // Locks are taken in id order, so that two batches cannot deadlock.
  for (const patientId of [...byPatient.keys()].sort()) {
    outcomes.set(
      patientId,
      await documentOne(write, source, byPatient.get(patientId)),
    );
  }
  return {
    batchId: source.batchId,
    items: entries.map(({ patientId }) => outcomes.get(patientId)),
  };
};
