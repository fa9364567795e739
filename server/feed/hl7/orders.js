import { orderNumbersIn, orderRunsIn } from "./observations.js";
import { firstNamed, named, notesIn, runsOf } from "./segment.js";
import { timingIn } from "./timing.js";

// Cancelled, discontinued, replaced or put on hold, in ORC-1 and in ORC-5.
const STOP_CONTROLS = "CA OC CR DC OD DR RP RU RQ HD OH HR".split(" ");
const STOP_STATUSES = ["CA", "DC", "RP", "HD"];
const PLACE_CONTROLS = "NW XO XX XR RO RL OE SN CH".split(" ");
const STATUS_CONTROLS = "SC OK RE NA SR PA PR CN UA UC UD UX".split(" ");
const PRIORITIES = [
  ["stat", /^(S|A|STAT|ASAP|URGENT)\b/],
  ["timed", /^T([SMHDWL]\d+|IMED)?\b/],
];

const actionOf = (orc, kind) => {
  const [control, status] = [orc.code(1), orc.code(5)];
  const completed = kind === "med" && control === "SC" && status === "CM";
  if (
    STOP_CONTROLS.includes(control) ||
    STOP_STATUSES.includes(status) ||
    completed
  ) {
    return "stop";
  }
  if (PLACE_CONTROLS.includes(control)) return "place";
  return STATUS_CONTROLS.includes(control) ? "status" : "unknown";
};

const labelOf = (spm) => spm.get(2, 2) || spm.get(2, 1);

const readTest = (run, specimens, filler) => {
  const obr = firstNamed(run, "OBR");
  const timing = timingIn(run, [
    ["OBR", 27],
    ["ORC", 7],
  ]);
  const priority = timing.priority || obr.code(5);
  const labels = [...new Set(specimens.map(labelOf).filter(Boolean))];
  return {
    testCodes: obr.first(4).codes.map((code) => code.toLowerCase()),
    sentCode: obr.first(4).codes[0] ?? "",
    name: obr.first(4).label,
    notes: notesIn(run),
    terms: {
      labels: labels.length > 0 ? labels : [filler],
      priority: PRIORITIES.find(([, sent]) => sent.test(priority))?.[0],
      due: timing.start || obr.get(6) || obr.get(7) || specimens[0]?.get(17),
      pattern: timing.steps > 1 ? "several timings" : timing.pattern,
    },
  };
};

const readPrescription = (run) => {
  const encodedAt = run.findIndex(({ name }) => name === "RXE");
  // What follows RXE is the pharmacy's word, and outranks the prescriber's before it.
  const latest = (name) => {
    const after = named(run.slice(encodedAt + 1), name);
    return after.length > 0 ? after : named(run, name);
  };
  const [orc, rxe, rxo] = ["ORC", "RXE", "RXO"].map((name) =>
    firstNamed(run, name),
  );
  const routes = latest("RXR").map((rxr) => rxr.first(1));
  const timing = timingIn(
    [orc, rxe, ...latest("TQ1")],
    [
      ["RXE", 1],
      ["ORC", 7],
    ],
  );
  const directions = rxe.repeats(7).map(({ label }) => label);
  return {
    name: rxe.first(2).label || rxo.first(1).label,
    orderedAt: orc.get(15) || orc.get(9),
    terms: {
      encoded: encodedAt >= 0,
      mixed: named(run, "RXC").length > 0 || named(run, "RXE").length > 1,
      rate: rxe.get(22) || rxe.get(23),
      codes: rxe.first(2).codes,
      amount: rxe.get(3),
      maxAmount: rxe.get(4),
      units: [rxe.get(5, 1), rxe.get(5, 2)].filter(Boolean),
      strength: rxe.get(25) && `${rxe.get(25)} ${rxe.get(26)}`,
      routes: routes.map((route) => ({ code: route.get(), text: route.label })),
      timing,
      directions: [...directions, timing.instruction, ...notesIn(run)].filter(
        Boolean,
      ),
    },
  };
};

const kindOf = (run, type) => {
  if (type.startsWith("RDE") || named(run, "RXE", "RXO").length > 0)
    return "med";
  return named(run, "OBR").length > 0 ? "lab" : "other";
};

const readOrder = (run, type, specimens = named(run, "SPM")) => {
  const kind = kindOf(run, type);
  const numbers = orderNumbersIn(run);
  const orc = firstNamed(run, "ORC");
  const [control, said] = [orc.code(1), actionOf(orc, kind)];
  const encoded = named(run, "RXE").length > 0;
  return {
    kind,
    ...numbers,
    control,
    // A pharmacy sends an order that it has verified under many control codes.
    action: said === "status" && encoded ? "place" : said,
    // Whether its details replace those of an order with the same number.
    restates:
      said === "place" &&
      (kind === "lab" || encoded || (kind === "med" && control !== "NW")),
    testCodes: [],
    ...(kind === "lab" && readTest(run, specimens, numbers.filler)),
    ...(kind === "med" && readPrescription(run)),
  };
};

/** Several OBR may follow one ORC, whose control code then speaks for them all. */
const ordersUnder = (segments, type, specimens) => {
  let orc = [];
  return orderRunsIn(segments).map((run) => {
    if (run[0].name !== "ORC")
      return readOrder([...orc, ...run], type, specimens);
    const own = run.findIndex(({ name }) => name === "OBR");
    orc = own < 0 ? [run[0]] : run.slice(0, own);
    return readOrder(run, type, specimens);
  });
};

/** The orders of an ORM, OML or RDE. In O33 and O35 a specimen comes before its orders. */
export const ordersIn = ({ segments, type }) => {
  const [lead] = named(segments, "SPM", "ORC");
  if (lead?.name !== "SPM") return ordersUnder(segments, type);
  return runsOf(segments, ({ name }) => name === "SPM").flatMap((run) =>
    ordersUnder(run, type, [run[0]]),
  );
};

/** Whether two mentions are of one order. Tests in one tube share their filler number. */
export const sameOrder = (a, b) => {
  const sameNumber =
    a.placer && b.placer
      ? a.placer === b.placer
      : Boolean(a.filler) && a.filler === b.filler;
  const eitherIsGeneral = a.testCodes.length === 0 || b.testCodes.length === 0;
  return (
    sameNumber &&
    (eitherIsGeneral || a.testCodes.some((code) => b.testCodes.includes(code)))
  );
};
