import { z } from "zod";
import { changesTo, text } from "./fields.js";
import { specimenOrderForm } from "./specimenOrder.js";

const { tubeType, volumeMl } = specimenOrderForm.shape;

export const testCodeForm = z.object({
  code: text(),
  name: text(),
  tubeType,
  volumeMl,
});
export const testCodeChanges = changesTo(testCodeForm);
