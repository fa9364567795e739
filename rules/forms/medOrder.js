import { z } from "zod";
import { ms } from "../time.js";
import {
  decimal,
  flag,
  id,
  instant,
  number,
  optional,
  positiveDecimal,
  text,
} from "./fields.js";

export const medOrderForm = z
  .object({
    medicationId: id,
    dose: positiveDecimal(100_000_000),
    doseUnit: text(40),
    route: text(60),
    frequencyHours: decimal(
      number.refine(
        (hours) => hours === 0 || (hours >= 0.25 && hours <= 8784),
        "Must be 0 for once, or from 0.25 to 8784 hours.",
      ),
    ),
    prn: flag.default(false),
    startAt: instant,
    endAt: optional(instant),
  })
  .refine(({ startAt, endAt }) => !endAt || !(ms(endAt) <= ms(startAt)), {
    path: ["endAt"],
    error: "Must be after the start.",
  });
