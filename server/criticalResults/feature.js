import { z } from "zod";
import { DEFAULT_TIMES } from "@bedside/rules/escalation";
import { flag, id } from "@bedside/rules/forms/fields";
import {
  closingForm,
  escalationForm,
  togetherForm,
} from "@bedside/rules/forms/result";
import { Refusal } from "@bedside/rules/refusals";
import { json, ownRows, requireIds } from "../db/rows.js";
import { ADMIN, ALL_STAFF, CLINICIAN } from "../http/roles.js";
import { organisationScope } from "../http/scopes.js";
import { resultInPath } from "../results/resultScope.js";
import { escalationTimer, reactions } from "./followUp.js";
import { findLoop } from "./loops.js";
import { close, handBack, sendToClinician, take } from "./ownership.js";
import { loopShape, presentLoop } from "./presentLoop.js";
import { responseTimeReport } from "./report.js";

const requireLoop = async (context, resultId, field = "resultId") => {
  const loop = await findLoop(context, resultId);
  if (loop?.patientId === context.patient.id) return loop;
  const problem = "This patient has no critical result with this id.";
  throw Refusal.ofField(field, problem, "not-found");
};

const showLoop = async (context) =>
  presentLoop(context, await requireLoop(context, context.params.resultId));

const readLoop = {
  method: "GET",
  url: "/critical-results/:resultId",
  summary: "A critical result's owner and timeline, and whom it reached",
  roles: ALL_STAFF,
  scope: resultInPath,
  answer: loopShape,
  handler: async (context) => {
    await context.service.confirmations.flush();
    return showLoop(context);
  },
};

/** An action on a result, and on those in `withIds`: all of them, or none. */
const action = (name, summary, roles, body, act) => ({
  method: "POST",
  url: `/critical-results/:resultId/${name}`,
  summary,
  roles,
  scope: resultInPath,
  body,
  answer: loopShape,
  handler: async (write) => {
    const { resultId } = write.params;
    for (const each of new Set([resultId, ...write.body.withIds])) {
      const field = each === resultId ? "resultId" : "withIds";
      await act(write, write.patient, await requireLoop(write, each, field));
    }
    return showLoop(write);
  },
});

const actions = [
  action(
    "own",
    "Take a critical result. `takeOver` takes one that its owner has not closed in time",
    CLINICIAN,
    togetherForm.extend({ takeOver: flag.optional() }),
    take,
  ),
  action("close", "Close a result that you own", CLINICIAN, closingForm, close),
  action(
    "hand-back",
    "Hand back a result that you own",
    CLINICIAN,
    togetherForm,
    handBack,
  ),
  action(
    "send",
    "Send a critical result to any clinician",
    ADMIN,
    togetherForm.extend({ userId: id }),
    sendToClinician,
  ),
];

const settingsRoute = (route) => ({
  url: "/escalation",
  roles: ADMIN,
  scope: organisationScope,
  answer: z.looseObject({ fallbackUserIds: z.array(z.string()) }),
  ...route,
});

const readSettings = settingsRoute({
  method: "GET",
  summary: "The escalation times and fallback contacts",
  handler: async (context) => {
    const saved = await ownRows(context, "escalationSettings")
      .selectAll()
      .executeTakeFirst();
    return {
      ...(saved?.times ?? DEFAULT_TIMES),
      fallbackUserIds: saved?.fallbackUserIds ?? [],
    };
  },
});

const saveSettings = settingsRoute({
  method: "PUT",
  summary: "Set the escalation times and fallback contacts",
  body: escalationForm,
  handler: async (write) => {
    const { fallbackUserIds, ...times } = write.body;
    await requireIds(write, "users", fallbackUserIds, "fallbackUserIds");
    const columns = { times: json(times), fallbackUserIds };
    await write.db
      .insertInto("escalationSettings")
      .values({ orgId: write.orgId, ...columns })
      .onConflict((conflict) => conflict.column("orgId").doUpdateSet(columns))
      .execute();
    write.audit(
      "escalation.change",
      "Organisation",
      write.organisation,
      write.body,
    );
    write.changed("coverage");
    return write.body;
  },
});

export default {
  routes: [
    readLoop,
    ...actions,
    readSettings,
    saveSettings,
    responseTimeReport,
  ],
  timers: [escalationTimer],
  reactions,
};
