import { z } from "zod";
import { idShape, recordShape, timeShape } from "../http/shapes.js";

export const doseEventShape = recordShape({
  medOrderId: idShape,
  scheduledAt: timeShape,
  status: z.enum(["due", "given", "held", "notGiven"]),
  givenAmount: z.number().nullable(),
  site: z.string().nullable(),
  note: z.string().nullable(),
  reason: z.string().nullable(),
  givenBy: idShape.nullable(),
  cosignedBy: idShape.nullable(),
  givenAt: timeShape.nullable(),
  scanOverride: z.boolean(),
  lot: z.string().nullable(),
  expiry: z.iso.date().nullable(),
  packsScanned: z.int(),
  acceptCautions: z.array(z.string()),
});

export const marShape = z.looseObject({
  items: z.array(doseEventShape),
  next: z.null(),
  orders: z.array(
    recordShape({ status: z.string(), medication: recordShape({}) }),
  ),
});
