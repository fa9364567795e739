import { createHash } from "node:crypto";
import { insertRow, json, newId } from "../db/rows.js";
import { firstOrganisation } from "../organisation/organisations.js";
import { Hold } from "./apply/Hold.js";
import { visitIn } from "./apply/admissions.js";
import { clip } from "./apply/clip.js";
import { handlerFor } from "./apply/handlers.js";
import { Unreadable } from "./hl7/Unreadable.js";
import { ackFor } from "./hl7/ack.js";
import { identityIn, splitByPatient } from "./hl7/identity.js";
import {
  parseMessage,
  peekHeader,
  readMessage,
  typeOf,
} from "./hl7/message.js";
import { criticalValuesIn } from "./hl7/observations.js";
import { settle } from "./settle.js";

const VERSIONS = /^2\.[3-8](\.\d)?$/;
const NOT_FOR_REAL = { T: "training", D: "debug" };
const MAX_PATIENTS = 200;
const MAX_MRN = 100;

const describeHeader = (header) => ({
  type: clip(typeOf(header), 40),
  sender: clip(
    [header.first(3).label, header.first(4).label].filter(Boolean).join(", "),
  ),
  controlId: clip(header.get(10)),
});

/** Why we do not take a message that we can read, or null. */
const unsupported = ({ header, type }) => {
  if (!VERSIONS.test(header.get(12))) {
    const version = clip(header.get(12), 20);
    return new Unreadable(
      `Version "${version}" in MSH-12 is not 2.3 to 2.8.`,
      203,
    );
  }
  return handlerFor(type)
    ? null
    : new Unreadable(
        `Messages of type "${clip(type, 40)}" are not taken.`,
        200,
      );
};

const requireForReal = ({ header }, { mode }) => {
  const purpose = NOT_FOR_REAL[header.code(11)[0]];
  if (purpose && mode === "serve") {
    throw new Unreadable(`MSH-11 marks this as a ${purpose} message.`, 202);
  }
};

const prepared = (message, more) => {
  const identity = identityIn(message.segments);
  const refusal = unsupported(message);
  return {
    ...message,
    identity: { ...identity, mrn: clip(identity.mrn, MAX_MRN) },
    unfit: refusal && new Hold("type", refusal.message),
    ...more,
  };
};

const settleNew = async (service, organisation, part) => {
  const message = prepared(part, { id: newId() });
  const claim = (write, fields) =>
    write.db
      .insertInto("feedMessages")
      .values({
        id: message.id,
        orgId: write.orgId,
        hash: createHash("sha256").update(message.text).digest("base64url"),
        receivedAt: write.now,
        ...describeHeader(message.header),
        text: message.text,
        mrn: message.identity.mrn,
        identity: json(message.identity),
        visit: visitIn(message),
        ...fields,
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning([
        "id",
        "patientId",
        "cause",
        "problem",
        "criticalValues",
        "identity",
      ])
      .executeTakeFirst();
  const settled = await settle(service, { organisation }, message, claim);
  return (
    settled ?? {
      status: "resent",
      outcome: "Already received, so nothing changed",
    }
  );
};

const take = async (service, organisation, frame) => {
  const message = readMessage(frame);
  requireForReal(message, service.settings);
  const refusal = unsupported(message);
  // Whatever we make of a message, someone must hear of its critical value.
  if (refusal && criticalValuesIn(message.segments).length === 0) throw refusal;
  const parts = splitByPatient(message);
  if (parts.length > MAX_PATIENTS) {
    throw new Unreadable(`Too large: over ${MAX_PATIENTS} patients.`);
  }
  const outcomes = [];
  for (const part of parts) {
    outcomes.push(await settleNew(service, organisation, part));
  }
  if (refusal) throw refusal;
  return outcomes.find(({ status }) => status === "held") ?? outcomes[0];
};

const noteRefusal = (service, organisation, frame, problem) =>
  service.write({ organisation }, async (write) => {
    const row = await insertRow(write, "feedMessages", {
      receivedAt: write.now,
      ...describeHeader(peekHeader(frame)),
      status: "refused",
      problem,
    });
    write.audit("feed.refuse", "FeedMessage", row);
    write.changed("feed");
  });

/** Takes one frame, and returns its acknowledgement once the outcome is committed. */
export const receive = async (service, frame) => {
  const organisation = await firstOrganisation(service.db);
  const settled = await take(service, organisation, frame).catch(
    async (error) => {
      if (!(error instanceof Unreadable)) throw error;
      await noteRefusal(service, organisation, frame, error.message);
      return {
        status: "refused",
        outcome: error.message,
        errorCode: error.code,
      };
    },
  );
  return ackFor(frame, settled, service.clock.now());
};

/** Tries a held message again. Null if someone else has just dealt with it. */
export const replay = (
  { service, organisation, user },
  { id, text, patientId },
) => {
  const message = prepared(parseMessage(text), {
    id,
    patientId,
    replayed: true,
  });
  const claim = (write, fields) =>
    write.db
      .updateTable("feedMessages")
      .set({
        ...fields,
        ...(fields.status === "applied" && {
          settledBy: user.id,
          settledAt: write.now,
        }),
      })
      .where("id", "=", id)
      .where("status", "=", "held")
      .returningAll()
      .executeTakeFirst();
  return settle(service, { organisation, user }, message, claim);
};
