export const RETIRED_LABELS = {
  superseded: "Superseded",
  withdrawn: "Withdrawn",
};

export const struck = { textDecorationLine: "line-through" };

const FLAG_ICONS = { high: "arrow-up", low: "arrow-down", abnormal: "warning" };
const FLAG_WORDS = { high: "High", low: "Low", abnormal: "Abnormal" };

/** A result's badge, as `{text, tone, icon}`, or null for one with nothing to flag. */
export const resultBadge = ({ status, flag, critical }) => {
  if (RETIRED_LABELS[status]) {
    return { text: RETIRED_LABELS[status], tone: "neutral" };
  }
  if (!flag) return null;
  const icon = FLAG_ICONS[flag];
  if (!critical) return { text: FLAG_WORDS[flag], tone: "warning", icon };
  const text = flag === "abnormal" ? "Critical" : `Critical ${flag}`;
  return { text, tone: "danger", icon };
};

const DRAW_CAUTIONS = {
  "short-draw": "short draw",
  "early-draw": "earlier than ordered",
  "dose-given": "after the dose was given",
};

/** "Drawn 07:14, difficult draw". */
export const drawText = ({ collectedAt, drawNotes, drawCautions }, timeText) =>
  collectedAt &&
  [
    `Drawn ${timeText(collectedAt)}`,
    ...drawCautions.map((caution) => DRAW_CAUTIONS[caution] ?? caution),
    ...drawNotes,
  ].join(", ");
