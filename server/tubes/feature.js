import { z } from "zod";
import { CAP_COLOURS, tubeChanges, tubeForm } from "@bedside/rules/forms/tube";
import { pageOf, wholeList } from "../db/paging.js";
import { recordRoutes } from "../http/recordRoutes.js";
import { ALL_STAFF } from "../http/roles.js";
import { organisationScope } from "../http/scopes.js";
import { recordShape } from "../http/shapes.js";
import {
  changeTube,
  createTube,
  readCatalogue,
  stockUsualTubes,
} from "./tubes.js";

const tubeShape = recordShape({
  name: z.string(),
  aliases: z.array(z.string()),
  capColour: z.enum(CAP_COLOURS),
  additive: z.string(),
  volumeMl: z.number(),
  maxVolumeMl: z.number(),
  minFillPercent: z.int(),
  inversions: z.int(),
  drawOrder: z.int(),
});

const listTubes = {
  method: "GET",
  url: "/tubes",
  summary: "The whole tube catalogue, in order of draw",
  roles: ALL_STAFF,
  scope: organisationScope,
  answer: pageOf(tubeShape),
  handler: async (context) => {
    const tubes = await readCatalogue(context);
    return wholeList(tubes.sort((a, b) => a.drawOrder - b.drawOrder));
  },
};

export default {
  routes: [
    listTubes,
    ...recordRoutes({
      path: "/tubes",
      table: "tubes",
      noun: "tube",
      form: tubeForm,
      changes: tubeChanges,
      shape: tubeShape,
      searchIn: ["name", "additive"],
      create: createTube,
      change: changeTube,
      omit: ["list"],
    }),
  ],
  reactions: { organisationCreated: stockUsualTubes },
};
