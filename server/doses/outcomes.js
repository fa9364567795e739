import { alreadyRecorded } from "@bedside/rules/doseChecks";
import { effectForm } from "@bedside/rules/forms/dose";
import { id, reasonForm } from "@bedside/rules/forms/fields";
import { Refusal, refuseFailures } from "@bedside/rules/refusals";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { requireRow, updateRow } from "../db/rows.js";
import { CLINICIAN } from "../http/roles.js";
import { patientOf } from "../http/scopes.js";
import { storedTimer } from "../service/timers.js";
import { appendRecords, readDoseEvent } from "./doseRecords.js";
import { settleOrder, withOrderStatus } from "./lifecycle.js";
import { doseEventShape } from "./shapes.js";

/** `decide(write, dose, medOrder)` returns the dose's next status and the record to append. */
const outcomeRoute = (path, summary, body, decide) => ({
  method: "POST",
  url: `/doses/:id/${path}`,
  summary,
  roles: CLINICIAN,
  scope: patientOf("doses"),
  body,
  answer: doseEventShape,
  handler: async (write) => {
    const dose = await requireRow(write, "doses", write.params.id);
    if (dose.status === "cancelled") throw new Refusal("order-ended");
    const medOrder = await withOrderStatus(
      write,
      await requireRow(write, "medOrders", dose.medOrderId),
    );
    const { status, ...record } = await decide(write, dose, medOrder);
    await appendRecords(write, write.patient, [dose], status, record);
    if (dose.askEffectAt)
      await updateRow(write, "doses", dose.id, { askEffectAt: null });
    write.audit(`dose.${record.kind}`, "DoseEvent", dose, write.body);
    await settleOrder(write, medOrder);
    return readDoseEvent(write, dose.id);
  },
});

const omit = (status) => async (write, dose) => {
  if (dose.status !== "due") {
    const event = await readDoseEvent(write, dose.id);
    refuseFailures([
      alreadyRecorded(event, write.now, write.organisation.timeZone),
    ]);
  }
  return { status, kind: status, reason: write.body.reason };
};

const strikeOut = async (write, dose, medOrder) => {
  const standing =
    dose.recordId && (await requireRow(write, "doseRecords", dose.recordId));
  if (!standing?.recordedBy || standing.kind === "inError") {
    throw new Refusal("state", "This dose has no entry to mark as an error.");
  }
  const { recordId = standing.id, reason } = write.body;
  if (recordId !== standing.id) throw new Refusal("stale");
  const isDueAgain = !medOrder.prn && medOrder.status !== "cancelled";
  return {
    status: isDueAgain ? "due" : "notGiven",
    kind: "inError",
    correctsId: standing.id,
    reason,
  };
};

const noteEffect = (write, dose) => {
  if (dose.status !== "given")
    throw new Refusal("state", "This dose was not given.");
  return { status: null, kind: "effect", note: write.body.effect };
};

export const outcomeRoutes = [
  outcomeRoute("hold", "Hold a dose", reasonForm, omit("held")),
  outcomeRoute(
    "not-given",
    "Record a dose as not given",
    reasonForm,
    omit("notGiven"),
  ),
  outcomeRoute(
    "entered-in-error",
    "Mark a dose's entry as an error, which keeps it in the history",
    reasonForm.extend({ recordId: id.optional() }),
    strikeOut,
  ),
  outcomeRoute("effect", "Record a dose's effect", effectForm, noteEffect),
];

export const askForEffect = storedTimer({
  table: "doses",
  column: "askEffectAt",
  fire: async (write, dose) => {
    await updateRow(write, "doses", dose.id, { askEffectAt: null });
    if (write.patient.status === "discharged") return;
    const { givenBy } = await readDoseEvent(write, dose.id);
    await raiseAlerts(write, [givenBy], {
      kind: "task",
      opens: "mar",
      patientId: dose.patientId,
      refId: dose.id,
      text: "Record the effect of the as-needed dose that you gave an hour ago.",
    });
    write.audit("dose.askEffect", "DoseEvent", dose);
  },
});
