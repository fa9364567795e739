import {
  audience,
  ended,
  isOverdue,
  isUnclosed,
  opened,
  planWithout,
  taken,
} from "@bedside/rules/escalation";
import { Refusal } from "@bedside/rules/refusals";
import { alertsAbout, userIdsOf } from "../alerts/raiseAlerts.js";
import { requireRow } from "../db/rows.js";
import { escalation, ring, saveLoop, settleLoop } from "./loops.js";
import { escalationPlan } from "./plan.js";

const requireUnclosed = (loop) => {
  if (isUnclosed(loop)) return;
  const message =
    loop.status === "closed"
      ? "This result has already been closed."
      : "This result was withdrawn or corrected.";
  throw new Refusal("state", message);
};

const requireOwner = ({ user }, loop) => {
  requireUnclosed(loop);
  if (loop.ownerId !== user.id) throw new Refusal("not-owner");
};

export const take = async (write, patient, loop) => {
  const { user, body, now } = write;
  requireUnclosed(loop);
  if (loop.ownerId === user.id) return;
  if (loop.ownerId && !(body.takeOver && isOverdue(loop))) {
    const owner = await requireRow(write, "users", loop.ownerId);
    const message = `${owner.displayName} has taken this result.`;
    throw new Refusal("already-owned", message, { ownerId: owner.id });
  }
  const plan = await escalationPlan(write, patient.unitId);
  await settleLoop(write, patient, taken(loop, user.id, plan, now), [
    "taken",
    loop.ownerId && { fromUserId: loop.ownerId },
  ]);
};

export const close = async (write, patient, loop) => {
  requireOwner(write, loop);
  const { notified, readBack, action } = write.body;
  await settleLoop(write, patient, ended(loop, "closed"), [
    "closed",
    { notified, readBack, action },
  ]);
};

/** Makes an owned result everyone's again, and sounds every phone but its last owner's. */
export const release = async (write, patient, owned, reason) => {
  const { ownerId } = owned;
  const plan = planWithout(
    await escalationPlan(write, patient.unitId),
    ownerId,
  );
  const loop = opened(owned, plan, write.now);
  await saveLoop(
    write,
    patient,
    loop,
    ["handed-back", { reason, ownerId }],
    loop.level > 0 && escalation(loop, "no-clinician"),
  );
  const alerts = await alertsAbout(write, [loop.id]);
  const others = userIdsOf(alerts).filter((userId) => userId !== ownerId);
  await ring(write, loop, [...audience(loop, plan), ...others], alerts);
  write.changed("alerts", ownerId);
};

export const handBack = async (write, patient, loop) => {
  requireOwner(write, loop);
  await release(write, patient, loop, "by-owner");
};

export const sendToClinician = async (write, patient, loop) => {
  requireUnclosed(loop);
  const user = await requireRow(write, "users", write.body.userId, "userId");
  if (user.role !== "clinician" || !user.active) {
    throw Refusal.ofField("userId", "Must be an active clinician.");
  }
  await saveLoop(write, patient, loop, [
    "forwarded",
    { toUserId: user.id, toName: user.displayName },
  ]);
  await ring(write, loop, [user.id], await alertsAbout(write, [loop.id]));
};
