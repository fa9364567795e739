import { z } from "zod";
import {
  medicationChanges,
  medicationForm,
} from "@bedside/rules/forms/medication";
import { recordRoutes } from "../http/recordRoutes.js";
import { CHART_READERS } from "../http/roles.js";
import { idShape, recordShape } from "../http/shapes.js";
import { changeMedication, createMedication } from "./medications.js";

const texts = z.array(z.string());

const medicationShape = recordShape({
  name: z.string(),
  barcode: z.string(),
  otherBarcodes: texts,
  strength: z.string(),
  highAlert: z.boolean(),
  protocolId: idShape.nullable(),
  ingredients: texts,
  classes: texts,
  watchResults: texts,
});

export default {
  routes: recordRoutes({
    path: "/medications",
    table: "medications",
    noun: "medication",
    form: medicationForm,
    changes: medicationChanges,
    shape: medicationShape,
    searchIn: ["name", "strength", "barcode"],
    create: createMedication,
    change: changeMedication,
    readers: CHART_READERS,
  }),
};
