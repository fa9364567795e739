import { ms } from "@bedside/rules/time";
import { keyWords } from "../../utils/valueText";
import { CHECK_WORDS } from "./tubeWords";

const EVENT_TEXTS = {
  refused: ({ check }) => `Near miss: ${CHECK_WORDS[check]}`,
  "label.print": () => "Label printed",
  "specimen.note": ({ drawNotes }) =>
    drawNotes.length > 0 ? `Noted: ${drawNotes.join(", ")}` : "Notes removed",
  "specimen.redraw": ({ reason }) => `Replaced by a redraw: ${reason}`,
};

const outcomeText = (test) =>
  [
    test.status === "collected"
      ? `Collected, ${test.collectedVolumeMl} mL`
      : `Not collected: ${test.reason}`,
    ...test.acceptCautions.map((caution) => `${keyWords(caution)} accepted`),
    ...test.typedCodes.map(
      ({ field, reason }) => `${keyWords(field)} typed (${reason})`,
    ),
    test.note && `"${test.note}"`,
  ]
    .filter(Boolean)
    .join(" · ");

const stepsOf = (test) => [
  {
    at: test.createdAt,
    by: test.createdByName,
    text: test.redrawOfId ? `Redraw ordered: ${test.redrawReason}` : "Ordered",
  },
  test.recordedAt && {
    at: test.recordedAt,
    by: test.recordedByName,
    text: outcomeText(test),
  },
  test.cancelledAt && {
    at: test.cancelledAt,
    text: `${test.test} cancelled: ${test.cancelReason}`,
  },
  ...test.events.map((event) => ({
    ...event,
    text: EVENT_TEXTS[event.action](event),
  })),
];

/** `{at, by, text}` for all that happened to a tube, oldest first, and once however many tests it holds. */
export const tubeHistory = ({ everyTest }) => {
  const steps = everyTest.flatMap(stepsOf).filter(Boolean);
  const unique = new Map(
    steps.map((step) => [`${ms(step.at)} ${step.text}`, step]),
  );
  return [...unique.values()].sort((a, b) => ms(a.at) - ms(b.at));
};
