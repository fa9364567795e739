import { z } from "zod";
import {
  choice,
  decimal,
  id,
  instant,
  listOf,
  note,
  optional,
  reasonForm,
  scan,
  scanEvidence,
  text,
} from "./fields.js";

export const NOT_COLLECTED_REASONS = [
  "refused",
  "no access",
  "patient away",
  "other",
];

export const DRAW_SITES = ["left arm", "right arm", "left hand", "right hand"];
export const DRAW_REMARKS = ["difficult draw", "line draw", "IV in same arm"];

const DRAW_FIELDS = ["wristbandCode", "labelCode", "tubeType", "volumeMl"];

const reason = choice(NOT_COLLECTED_REASONS);

const specimenIds = listOf(id, 200).min(1, "Choose at least one tube.");

const explainsOther = [
  (entry) => entry.reason !== "other" || Boolean(entry.note),
  { path: ["note"], error: "Say why it was not collected." },
];

export const drawnTubeForm = z.object({
  tubeType: text(60),
  // Any number, since one that cannot be is the `volume` check's to refuse.
  volumeMl: decimal(),
  note,
});

/** As much of a draw as is known so far. */
export const partialDrawForm = z.object({
  wristbandCode: optional(scan),
  labelCode: optional(scan),
  tubeType: optional(drawnTubeForm.shape.tubeType),
  volumeMl: optional(drawnTubeForm.shape.volumeMl),
  ...scanEvidence,
});

export const collectForm = partialDrawForm
  .extend({ reason: optional(reason), note })
  .refine(...explainsOther)
  .superRefine((entry, context) => {
    if (entry.reason) return;
    for (const field of DRAW_FIELDS.filter((name) => entry[name] == null)) {
      context.addIssue({
        path: [field],
        message: "This is required, unless a reason says it was not collected.",
      });
    }
  });

export const notCollectedForm = z
  .object({ specimenIds, reason, note })
  .refine(...explainsOther);

export const drawNotesForm = z.object({
  specimenIds,
  drawNotes: listOf(choice([...DRAW_SITES, ...DRAW_REMARKS]), 10).refine(
    (notes) => DRAW_SITES.filter((site) => notes.includes(site)).length < 2,
    "Give one site only.",
  ),
});

export const redrawForm = reasonForm.extend({ dueAt: optional(instant) });
