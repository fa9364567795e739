import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { json } from "../db/rows.js";
import { lockPatient } from "../patients/lockPatient.js";
import { announceHold, clearHoldAlerts } from "./announceHold.js";
import { Hold } from "./apply/Hold.js";
import { clip } from "./apply/clip.js";
import { handlerFor } from "./apply/handlers.js";
import { noteHeldChange } from "./heldMessages.js";
import { identityDoubt } from "./hl7/identity.js";
import { criticalValuesIn } from "./hl7/observations.js";

/** Locks the patient with the message's MRN, who is `patient` only if beyond doubt. */
const findPatient = async (write, { identity }) => {
  if (!identity.mrn) {
    return { hold: new Hold("patient", "PID-3 has no medical record number.") };
  }
  const holder = await lockPatient(
    write,
    sql`(select id from patients where "orgId" = ${write.orgId} and mrn = ${identity.mrn})`,
  );
  const doubt = holder && identityDoubt(identity, holder);
  if (doubt) return { holder, hold: new Hold("mismatch", doubt) };
  write.patient = holder;
  return { holder, patient: holder };
};

const applyWhole = async (write, message, claim) => {
  const { patient, hold } = await findPatient(write, message);
  const row = await claim(write, { status: "applied", patientId: patient?.id });
  if (!row) return null;
  const handler = handlerFor(message.type);
  if (hold || message.unfit) throw message.unfit ?? hold;
  const outcome = await handler.apply(write, message, patient);
  write.audit("feed.apply", "FeedMessage", row, { outcome });
  if (message.replayed) await clearHoldAlerts(write, row);
  else write.changed("feed");
  return { status: "applied", outcome };
};

/** Keeps a message for a person. Its discontinuations alone still take effect. */
const keep = async (write, message, claim, hold) => {
  const { holder, patient } = await findPatient(write, message);
  const problem = clip(hold.message);
  const row = await claim(write, {
    status: "held",
    patientId: patient?.id,
    cause: hold.cause,
    problem,
    criticalValues: criticalValuesIn(message.segments).map((value) =>
      clip(value),
    ),
  });
  if (!row) return null;
  const handler = message.unfit ? null : handlerFor(message.type);
  const unsure =
    patient && (await handler?.applyStops?.(write, message, patient));
  const missing = (handler?.missing(message, patient, unsure) ?? []).map(
    (item) => ({ ...item, text: clip(item.text) }),
  );
  // A replay must not bring back what later messages have struck out.
  if (!message.replayed) {
    await write.db
      .updateTable("feedMessages")
      .set({ missing: json(missing) })
      .where("id", "=", row.id)
      .execute();
    row.missing = missing;
  }
  write.audit("feed.hold", "FeedMessage", row, { cause: hold.cause });
  await announceHold(write, message, row, holder);
  noteHeldChange(write);
  return { status: "held", outcome: problem };
};

const asHold = (service, error) => {
  if (error instanceof Hold) return error;
  if (error instanceof Refusal) return new Hold("invalid", error.message);
  service.log.error({ err: error }, "feed message not applied");
  return new Hold("error", "The server failed to apply it. Replay it.");
};

/**
 * Applies all of a message in one write, or else holds it in another. `claim(write, fields)`
 * stores its row, or returns nothing if it is already dealt with; the answer is then null.
 */
export const settle = async (service, actor, message, claim) => {
  try {
    return await service.write(actor, (write) =>
      applyWhole(write, message, claim),
    );
  } catch (error) {
    const hold = asHold(service, error);
    return service.write(actor, (write) => keep(write, message, claim, hold));
  }
};
