import {
  collectionCautions,
  collectionFailures,
} from "@bedside/rules/collectionChecks";
import {
  collectForm,
  drawNotesForm,
  notCollectedForm,
  partialDrawForm,
  redrawForm,
} from "@bedside/rules/forms/collection";
import { refuseFailures } from "@bedside/rules/refusals";
import { pageOf, wholeList } from "../db/paging.js";
import { ALL_STAFF, COLLECTORS } from "../http/roles.js";
import { patientInPath, patientOf } from "../http/scopes.js";
import { collectTube, missTubes, noteDraw, redrawTube } from "./outcomes.js";
import { specimenShape } from "./specimenShape.js";
import { loadFacts, loadTubes } from "./tubeFacts.js";

const collect = {
  method: "POST",
  url: "/specimen-orders/:id/collect",
  summary: "Record a tube as collected or, with a reason, as not collected",
  roles: COLLECTORS,
  scope: patientOf("specimenOrders"),
  body: collectForm,
  answer: specimenShape,
  handler: async (write) => {
    const { body, params } = write;
    const facts = await loadFacts(write, body);
    const saved = body.reason
      ? await missTubes(write, [facts.tube], body)
      : await collectTube(write, facts, body);
    return saved.find(({ id }) => id === params.id);
  },
};

const check = {
  method: "POST",
  url: "/specimen-orders/:id/check",
  summary:
    "Check the scans made so far without collecting. A refusal is kept as a near miss",
  roles: COLLECTORS,
  scope: patientOf("specimenOrders"),
  readOnly: true,
  body: partialDrawForm,
  handler: async (context) => {
    const { body } = context;
    const facts = await loadFacts(context, body);
    refuseFailures(collectionFailures(facts, body));
    const volumeMl = body.volumeMl ?? facts.tube.volumeMl;
    return { cautions: collectionCautions(facts, { volumeMl }) };
  },
};

const redraw = {
  method: "POST",
  url: "/specimen-orders/:id/redraw",
  summary: "Replace a missed, rejected or wrongly recorded tube",
  roles: ALL_STAFF,
  scope: patientOf("specimenOrders"),
  body: redrawForm,
  status: 201,
  answer: specimenShape,
  handler: async (write) => {
    const { id } = write.params;
    const { tubes } = await loadTubes(write, [id]);
    const redraws = await redrawTube(write, tubes[0], write.body);
    return redraws.find(({ redrawOfId }) => redrawOfId === id) ?? redraws[0];
  },
};

const severalTubes = (name, route, act) => ({
  method: "POST",
  url: `/patients/:id/specimens/${name}`,
  roles: COLLECTORS,
  scope: patientInPath,
  answer: pageOf(specimenShape),
  handler: async (write) => {
    const { tubes } = await loadTubes(write, write.body.specimenIds);
    return wholeList(await act(write, tubes));
  },
  ...route,
});

const miss = severalTubes(
  "not-collected",
  {
    summary: "Record several of a patient's tubes as not collected",
    body: notCollectedForm,
  },
  (write, tubes) => missTubes(write, tubes, write.body),
);

const note = severalTubes(
  "notes",
  { summary: "Set the notes on a draw", body: drawNotesForm },
  (write, tubes) => noteDraw(write, tubes, write.body.drawNotes),
);

export const outcomeRoutes = [collect, check, redraw, miss, note];
