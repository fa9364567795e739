import { z } from "zod";
import { PRIORITIES } from "@bedside/rules/forms/specimenOrder";
import { idShape, recordShape, timeShape } from "../http/shapes.js";

export const SPECIMEN_STATUSES = [
  "pending",
  "collected",
  "notCollected",
  "cancelled",
];

export const specimenShape = recordShape({
  orderId: idShape,
  patientId: idShape,
  test: z.string(),
  tubeType: z.string(),
  volumeMl: z.number(),
  dueAt: timeShape,
  priority: z.enum(PRIORITIES),
  status: z.enum(SPECIMEN_STATUSES),
  labelCode: z.string(),
  collectedBy: idShape.nullable(),
  collectedAt: timeShape.nullable(),
  collectedVolumeMl: z.number().nullable(),
  reason: z.string().nullable(),
  note: z.string().nullable(),
  acceptCautions: z.array(z.string()),
  drawNotes: z.array(z.string()),
  redrawOfId: idShape.nullable(),
});
