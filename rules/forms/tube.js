import { z } from "zod";
import {
  changesTo,
  choice,
  decimal,
  listOf,
  number,
  positiveDecimal,
  text,
} from "./fields.js";

export const CAP_COLOURS = [
  "light blue",
  "red",
  "gold",
  "green",
  "light green",
  "lavender",
  "pink",
  "grey",
  "yellow",
  "royal blue",
  "orange",
  "tan",
  "black",
  "white",
];

const wholeNumber = (min, max) =>
  decimal(
    number.refine(
      (value) => Number.isInteger(value) && value >= min && value <= max,
      `Must be a whole number from ${min} to ${max}.`,
    ),
  );

export const tubeForm = z.object({
  name: text(60),
  aliases: listOf(text(60), 40).default([]),
  capColour: choice(CAP_COLOURS),
  additive: text(),
  volumeMl: positiveDecimal(5000),
  maxVolumeMl: positiveDecimal(5000),
  minFillPercent: wholeNumber(50, 100).default(50),
  inversions: wholeNumber(0, 30),
  drawOrder: wholeNumber(1, 99).default(99),
});
export const tubeChanges = changesTo(tubeForm);
