import { nameWords } from "@bedside/rules/names";
import { firstNamed, runsOf } from "./segment.js";
import { messageOf } from "./message.js";
import { readDate } from "./time.js";

const RECORD_NUMBER = /^MRN?$/i;
// Social security, licence, passport, account, visit and national numbers.
const NEVER_A_RECORD_NUMBER = /^(SSN?|DL|PPN|AN|VN|NH.*|NI|MA|MC)$/i;
// Alias, maiden name and nickname.
const OTHER_NAMES = ["A", "M", "N"];
const SEXES = { F: "female", M: "male", O: "other", A: "other", X: "other" };

const recordNumber = (pid) => {
  const ids = [...pid.repeats(3), ...pid.repeats(2)].filter((id) => id.get());
  const chosen =
    ids.find((id) => RECORD_NUMBER.test(id.get(5))) ??
    ids.find((id) => RECORD_NUMBER.test(id.get(4))) ??
    ids.find((id) => !NEVER_A_RECORD_NUMBER.test(id.get(5) || id.get(4)));
  return chosen?.get() ?? "";
};

/** Whom a message says that it is about. */
export const identityIn = (segments) => {
  const pid = firstNamed(segments, "PID");
  const names = pid.repeats(5);
  const name =
    names.find((each) => !OTHER_NAMES.includes(each.get(7))) ?? names[0];
  const family = name.get(1);
  const given = [name.get(2), name.get(3)].filter(Boolean).join(" ");
  return {
    mrn: recordNumber(pid),
    family,
    given,
    name: [family, given].filter(Boolean).join(", "),
    dob: readDate(pid.get(7)) ?? pid.get(7),
    sex: pid.get(8) ? (SEXES[pid.code(8)[0]] ?? "unknown") : undefined,
  };
};

/** Why the patient with this record number may be someone else, or null. */
export const identityDoubt = ({ family, dob }, patient) => {
  const familyWords = nameWords(family);
  if (!dob && familyWords.length === 0) {
    return "The message has no name or birth date to confirm its MRN.";
  }
  if (dob && dob !== patient.dob) {
    return "The birth date differs from that of our patient with this MRN.";
  }
  const ours = nameWords(patient.name);
  return familyWords.every((word) => ours.includes(word))
    ? null
    : "The family name differs from that of our patient with this MRN.";
};

/** A message about several patients, as one message for each. */
export const splitByPatient = (message) => {
  const whom = (segments) => {
    const { mrn, family, dob } = identityIn(segments);
    return JSON.stringify([mrn, family, dob]);
  };
  const runs = runsOf(
    message.segments,
    (segment, run) =>
      segment.name === "PID" && (!run || whom([segment]) !== whom(run)),
  );
  return runs.length > 1
    ? runs.map((run) => messageOf([message.header, ...run]))
    : [message];
};
