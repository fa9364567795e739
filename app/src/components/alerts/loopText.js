import { isOverdue } from "@bedside/rules/escalation";
import { durationText, ms } from "@bedside/rules/time";

/** Whether a pinned alert still needs this reader. Without a status it is a held message. */
export const needsAnyone = (alert) =>
  alert.status !== "owned" || isOverdue(alert);

/** Where a critical result stands, as `{text, tone}`. */
export const loopState = (loop, userId, now) => {
  const owner = loop.ownerId === userId ? "You" : loop.ownerName;
  if (loop.status === "open") {
    const waited = durationText(ms(now) - ms(loop.raisedAt));
    return { text: `Nobody has taken it · ${waited}`, tone: "danger" };
  }
  if (isOverdue(loop)) {
    return { text: `${owner} took it, but it is not closed`, tone: "danger" };
  }
  if (loop.status === "owned") {
    return { text: `${owner} took it`, tone: "warning" };
  }
  return loop.status === "closed"
    ? { text: `${owner} closed it`, tone: "success" }
    : { text: "No longer stands", tone: "neutral" };
};

const LEVEL_NAMES = {
  contacts: "the unit's contacts",
  fallback: "the fallback contacts",
};

const REASONS = {
  "no-clinician": "no clinician to take it",
  "not-reached": "no phone answered",
  "not-taken": "nobody took it",
  "not-closed": "not closed in time",
  "signed-out": "signed out",
  "account-changed": "account changed",
};

const because = (reason) => (REASONS[reason] ? `: ${REASONS[reason]}` : "");

const EVENTS = {
  sent: () => ["paper-plane", "info", "Sent"],
  reached: ({ count, of }) => [
    "phone-portrait",
    "info",
    `Reached ${count} of ${of} ${of === 1 ? "person" : "people"}`,
  ],
  taken: ({ userName, fromUserId }) => [
    "hand-left",
    "info",
    `Taken ${fromUserId ? "over " : ""}by ${userName}`,
  ],
  "handed-back": ({ userName, reason }) => [
    "return-up-back",
    "warning",
    `Handed back by ${userName}${because(reason)}`,
  ],
  escalated: ({ to, reason }) => [
    "arrow-up-circle",
    "danger",
    `Escalated to ${LEVEL_NAMES[to]}${because(reason)}`,
  ],
  forwarded: ({ userName, toName }) => [
    "arrow-redo",
    "info",
    `Sent to ${toName} by ${userName}`,
  ],
  transferred: () => ["bed", "info", "Patient moved, and the new unit alerted"],
  closed: ({ userName }) => [
    "checkmark-circle",
    "success",
    `Closed by ${userName}`,
  ],
  corrected: () => ["create", "neutral", "Replaced by a correction"],
  withdrawn: () => ["close-circle", "neutral", "Withdrawn"],
};

export const eventLine = (entry) => {
  const [icon, tone, text] = EVENTS[entry.event]?.(entry) ?? [
    "help-circle",
    "neutral",
    entry.event,
  ];
  return { icon, tone, text };
};
