import { readDecimal } from "@bedside/rules/decimal";
import { firstNamed, named, notesIn, runsOf } from "./segment.js";

const PANIC_FLAGS = ["HH", "LL", "AA"];
const OFF_SCALE_FLAGS = ["<", ">"];
const FLAG_MEANINGS = {
  high: ["H", "HH", "HU", "H>", ">"],
  low: ["L", "LL", "LU", "L<", "<"],
  abnormal: ["A", "AA"],
};
const WITHDRAWALS = {
  D: "Deleted by the laboratory",
  W: "The laboratory reported it for the wrong patient",
};
const PRELIMINARY = ["P", "R", "S", "I"];
const CORRECTED = ["C", "A", "B", "U"];
// The sender describes the order, or did not ask.
const NEVER_A_RESULT = ["O", "N"];
const CODED_TYPES = ["CE", "CWE", "CNE", "CF"];
const TEXT_TYPES = ["TX", "FT", "ST"];
const ATTACHMENT_TYPES = ["ED", "RP"];

const NUMBER = String.raw`([+-]?[\d.,]{1,20})`;
const BETWEEN = new RegExp(
  String.raw`^${NUMBER} ?(?:-|–|_|to) ?${NUMBER}(?: [^\d]*)?$`,
  "i",
);
const BOUNDED = new RegExp(String.raw`^([<>≤≥]?)=? ?${NUMBER}(?: [^\d]*)?$`);

const numberIn = (text) => readDecimal(text).value;
const tidy = (text) => text.slice(0, 100).replace(/\s+/g, " ");

/** The limits of "3.5-5.1", "13 to 18", "<0.04" or ">60". Anything else has none. */
export const readRange = (text) => {
  const [, low, high] = BETWEEN.exec(tidy(text)) ?? [];
  if (low) {
    const [refLow, refHigh] = [numberIn(low), numberIn(high)];
    return refLow <= refHigh ? { refLow, refHigh } : {};
  }
  const [, sign, limit] = BOUNDED.exec(tidy(text)) ?? [];
  if (!sign) return {};
  return { ["<≤".includes(sign) ? "refHigh" : "refLow"]: numberIn(limit) };
};

/** An off-scale value stands for everything beyond it, and all of that must be in range. */
const offScaleButInRange = (flag, value, range) => {
  if (value && value.toLowerCase() === range.toLowerCase()) return true;
  const { refLow, refHigh } = readRange(range);
  const [, sign, digits = ""] = BOUNDED.exec(tidy(value)) ?? [];
  const number = numberIn(digits);
  if (number === undefined || (refLow ?? refHigh) === undefined) return false;
  const [low, high] = [refLow ?? -Infinity, refHigh ?? Infinity];
  if (number < low || number > high) return false;
  if (!sign) return true;
  return flag === "<" ? low <= 0 : high === Infinity;
};

const valueOf = (obx) => {
  const type = obx.code(2);
  if (!obx.text(5)) return "";
  if (ATTACHMENT_TYPES.includes(type)) {
    return "Attachment: open it in the hospital's record";
  }
  const read = (value) => {
    if (type === "SN") return [1, 2, 3, 4].map((at) => value.get(at)).join("");
    return CODED_TYPES.includes(type) ? value.label : value.text;
  };
  const joint = TEXT_TYPES.includes(type) ? "\n" : ", ";
  return obx.repeats(5).map(read).join(joint).trim();
};

const flagsOf = (obx) =>
  obx.repeats(8).flatMap((flag) =>
    flag
      .get()
      .toUpperCase()
      .split(/[\s,]+/),
  );

const isCritical = (obx) =>
  !Object.hasOwn(WITHDRAWALS, obx.code(11)) &&
  flagsOf(obx).some(
    (flag) =>
      PANIC_FLAGS.includes(flag) ||
      (OFF_SCALE_FLAGS.includes(flag) &&
        !offScaleButInRange(flag, valueOf(obx), obx.text(7))),
  );

const unitOf = (obx) => {
  const unit = obx.first(6);
  // "10^9/L" often arrives with its caret unescaped.
  const power = /^[x×*]? ?10\^\d+[^^]*/i.exec(unit.text)?.[0];
  return power ?? (unit.words(1) || unit.words(2));
};

/** Every critical value in a message, wherever it stands, as "Potassium 6.4 mmol/L". */
export const criticalValuesIn = (segments) =>
  named(segments, "OBX")
    .filter(isCritical)
    .map((obx) =>
      [obx.first(3).label, valueOf(obx), unitOf(obx)].join(" ").trim(),
    );

export const orderNumbersIn = (segments) => {
  const [orc, obr] = ["ORC", "OBR"].map((name) => firstNamed(segments, name));
  return {
    placer: orc.get(2) || obr.get(2) || null,
    filler: orc.get(3) || obr.get(3) || null,
  };
};

const readObservation = ([obx, ...following], obr) => {
  const status = obx.code(11) || obr.code(25);
  const flags = flagsOf(obx);
  const critical = isCritical(obx);
  const inRange = !critical && flags.some((f) => OFF_SCALE_FLAGS.includes(f));
  const flag = Object.keys(FLAG_MEANINGS).find((meaning) =>
    FLAG_MEANINGS[meaning].some((known) => flags.includes(known)),
  );
  // Susceptible, intermediate or resistant: the point of an antibiotic's result.
  const susceptibility = {
    S: "Susceptible",
    I: "Intermediate",
    R: "Resistant",
  };
  return {
    code: obx.first(3).codes[0] ?? obx.first(3).label,
    subId: obx.text(4),
    isText: TEXT_TYPES.includes(obx.code(2)),
    status,
    corrected: CORRECTED.includes(status) || obr.code(25) === "C",
    withdrawal: Object.hasOwn(WITHDRAWALS, status) && WITHDRAWALS[status],
    observedAt: obx.get(14) || obr.get(7),
    name: obx.first(3).label || obr.first(4).label || "Unnamed result",
    value:
      valueOf(obx) ||
      (status === "X" ? "Could not be obtained" : "") ||
      (critical ? "Flagged critical, with no value" : ""),
    unit: unitOf(obx),
    refText: obx.text(7),
    flag: inRange ? undefined : flag,
    critical,
    preliminary: PRELIMINARY.includes(status),
    notes: [
      ...flags.map((each) => susceptibility[each]).filter(Boolean),
      ...notesIn(following),
    ],
  };
};

/** A narrative arrives as an OBX for each line. */
const joinNarratives = (observations) => {
  const joined = [];
  for (const next of observations) {
    const last = joined.at(-1);
    const continues =
      last?.isText &&
      next.isText &&
      (!next.code || next.code === last.code) &&
      ["subId", "status", "observedAt"].every((key) => next[key] === last[key]);
    if (!continues) joined.push(next);
    else {
      last.value = `${last.value}\n${next.value}`.trimStart();
      last.critical ||= next.critical;
      last.flag ??= next.flag;
      last.notes.push(...next.notes);
    }
  }
  return joined;
};

const readReport = (segments) => {
  const obr = firstNamed(segments, "OBR");
  const specimenAt = segments.findIndex(({ name }) => name === "SPM");
  const [heading = [], ...runs] = runsOf(
    segments.slice(0, specimenAt < 0 ? undefined : specimenAt),
    ({ name }) => name === "OBR" || name === "OBX",
  ).filter((run, at, all) => at >= all.findIndex(([first]) => first === obr));
  const observations = joinNarratives(
    runs.map((run) => readObservation(run, obr)),
  ).filter(
    ({ status, critical }) => critical || !NEVER_A_RESULT.includes(status),
  );
  return {
    numbers: orderNumbersIn(segments),
    code: obr.first(4).codes[0] ?? "",
    name: obr.first(4).label,
    parent: obr.text(26),
    cancelled: obr.code(25) === "X",
    reportedAt: obr.get(22),
    notes: notesIn(heading),
    observations,
  };
};

/** An order's segments: from its ORC, or from an OBR that has none of its own. */
export const orderRunsIn = (segments) =>
  runsOf(
    segments,
    ({ name }, run) =>
      name === "ORC" ||
      (name === "OBR" && (!run || named(run, "OBR").length > 0)),
  );

/** An ORU's reports. Only an OBX under an OBR, and before any SPM, is a result. */
export const reportsIn = (segments) =>
  orderRunsIn(segments)
    .filter((run) => named(run, "OBR").length > 0)
    .map(readReport);
