import { CHECKS } from "@bedside/rules/refusals";
import { keyWords } from "../../utils/valueText";

// Actions that "<past tense of the verb> a <subject>" would not say well.
const PHRASES = {
  "alert.mark": "marked an alert as read or unread",
  "alert.test": "sent a test alert",
  "alerts.quiet": "changed their notification settings",
  "badge.check": "checked a co-signer",
  "bedside.arrive": "scanned a wristband",
  "cover.end": "stopped covering a unit",
  "cover.start": "started covering a unit",
  "critical.sent": "sent a critical result to the unit",
  "critical.taken": "took a critical result",
  "documentation.open": "opened the documentation",
  "dose.askEffect": "asked how a dose worked",
  "dose.effect": "recorded how a dose worked",
  "dose.given": "gave a dose",
  "dose.held": "held a dose",
  "dose.inError": "marked a dose as entered in error",
  "dose.notGiven": "recorded a dose as not given",
  "doses.schedule": "scheduled doses",
  "escalation.change": "changed the escalation times",
  "images.open": "opened the images",
  init: "set up the organisation",
  "list.add": "added a patient to a list",
  "list.remove": "took a patient off a list",
  "mar.read": "opened the medication record",
  "organisation.change": "changed the organisation",
  "organisation.create": "created the organisation",
  "push.register": "turned on alerts on a device",
  "push.unregister": "turned off alerts on a device",
  "session.end": "signed out",
  "session.start": "signed in",
  "specimen.miss": "recorded a specimen as not collected",
  "specimens.open": "opened the specimens",
};

const SUBJECTS = {
  critical: "critical result",
  feed: "feed message",
  list: "patient list",
  vital: "vital sign",
};

const IRREGULAR = {
  admit: "admitted",
  apply: "applied",
  cancel: "cancelled",
  fulfil: "completed",
  give: "gave",
  "handed-back": "handed back",
  hold: "held",
  overtake: "set aside",
  withdrawn: "withdrew",
  redraw: "asked to redraw",
  withdraw: "withdrew",
};

const pastTense = (verb) => IRREGULAR[verb] ?? verb.replace(/e?(ed)?$/, "ed");

const withArticle = (noun) => `${/^[aeio]/.test(noun) ? "an" : "a"} ${noun}`;

const patientMove = ({ status, unitId }) => {
  if (status) return status.to === "discharged" ? "discharged" : "readmitted";
  return unitId ? "transferred" : "changed";
};

/** What an audit row's author did, such as "acknowledged an order". */
export const deedText = ({ action, detail }) => {
  if (action === "refused") {
    return `was stopped: ${CHECKS[detail?.check]?.[1] ?? detail?.check}`;
  }
  if (action === "patient.change")
    return `${patientMove(detail ?? {})} a patient`;
  if (detail?.pdfFileId) {
    return `${detail.pdfFileId.to ? "attached" : "removed"} a protocol's PDF`;
  }
  if (PHRASES[action]) return PHRASES[action];
  const [subject, verb = "record"] = action.split(".");
  const noun = SUBJECTS[subject] ?? keyWords(subject);
  return `${pastTense(verb)} ${withArticle(noun)}`;
};
