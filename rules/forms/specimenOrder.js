import { z } from "zod";
import {
  choice,
  code,
  id,
  instant,
  optional,
  positiveDecimal,
  text,
} from "./fields.js";

export const PRIORITIES = ["routine", "stat", "timed"];

export const specimenOrderForm = z.object({
  test: text(500),
  tubeType: text(60),
  volumeMl: positiveDecimal(5000),
  dueAt: instant,
  labelCode: optional(code),
  priority: choice(PRIORITIES).default("routine"),
  beforeMedOrderId: optional(id),
});
