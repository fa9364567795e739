import { z } from "zod";
import { choice, code, id, listOf } from "@bedside/rules/forms/fields";
import { Refusal } from "@bedside/rules/refusals";
import { requireRow } from "../db/rows.js";
import { ADMIN, ALL_STAFF, CHART_READERS } from "../http/roles.js";
import { organisationScope, patientInPath } from "../http/scopes.js";
import { loadTubes } from "../specimens/tubeFacts.js";
import { hashBadge } from "../users/users.js";
import { staffBadge, tubeLabel, wristband } from "./designs.js";

const FORMATS = ["pdf", "zpl"];
const MAX_LABELS = 50;

const printForm = z.object({ format: choice(FORMATS).default("pdf") });

const printShape = z.object({
  format: z.enum(FORMATS),
  content: z.string().describe("A PDF in base64, or ZPL as text"),
  warning: z.string().nullable(),
});

/**
 * `compose` gives the labels and the records that they are about. The route is `readOnly` and
 * audits itself, since a write's answer is stored for retries and a badge must not be.
 */
const printRoute = ({ entity, compose, ...route }) => ({
  method: "POST",
  readOnly: true,
  body: printForm,
  answer: printShape,
  ...route,
  handler: async (context) => {
    const { format } = context.body;
    const { labels, records } = await compose(context);
    // Loaded on first use: the PDF and barcode libraries would slow every start.
    const { renderLabels } = await import("./formats.js");
    const printed = await renderLabels(labels, format);
    await context.service.write(context, (write) => {
      for (const record of records) {
        write.audit("label.print", entity, record, { format });
      }
    });
    return printed;
  },
});

const requireAdmitted = ({ status }) => {
  if (status === "discharged") throw new Refusal("discharged");
};

const printTubeLabels = printRoute({
  url: "/patients/:id/specimens/labels",
  summary: "Print tube labels",
  roles: ALL_STAFF,
  scope: patientInPath,
  body: printForm.extend({
    specimenIds: listOf(id, MAX_LABELS).min(1, "Choose at least one tube."),
  }),
  entity: "SpecimenOrder",
  compose: async (context) => {
    const { patient, body } = context;
    requireAdmitted(patient);
    const { tubes } = await loadTubes(context, body.specimenIds);
    // A spare label for a tube that is already drawn is how the wrong blood gets one.
    if (tubes.some(({ status }) => status !== "pending")) {
      throw new Refusal("state", "Only a pending tube's label can be printed.");
    }
    return {
      labels: tubes.map((tube) => tubeLabel(patient, tube)),
      records: tubes.flatMap(({ tests }) => tests),
    };
  },
});

const printWristband = printRoute({
  url: "/patients/:id/wristband",
  summary: "Print a wristband",
  roles: CHART_READERS,
  scope: patientInPath,
  entity: "Patient",
  compose: ({ patient }) => {
    requireAdmitted(patient);
    return { labels: [wristband(patient)], records: [patient] };
  },
});

const printBadge = printRoute({
  url: "/users/:id/badge",
  summary: "Print a staff badge, given the code that was just set for it",
  roles: ADMIN,
  scope: organisationScope,
  body: printForm.extend({ badgeCode: code }),
  entity: "User",
  compose: async (context) => {
    const { organisation, params, body } = context;
    const user = await requireRow(context, "users", params.id);
    if (hashBadge(organisation, body.badgeCode) !== user.badgeHash) {
      throw new Refusal("state", "That is not this user's badge code.");
    }
    const label = staffBadge(organisation, user, body.badgeCode);
    return { labels: [label], records: [user] };
  },
});

export default { routes: [printTubeLabels, printWristband, printBadge] };
