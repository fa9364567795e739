import { z } from "zod";
import { problemChanges, problemForm } from "@bedside/rules/forms/chart";
import { Refusal } from "@bedside/rules/refusals";
import { wallDate } from "@bedside/rules/time";
import { insertRow, ownRows, updateRow } from "../db/rows.js";
import { CLINICIAN } from "../http/roles.js";
import { patientInPath, patientOf } from "../http/scopes.js";
import { idShape, recordShape } from "../http/shapes.js";

const problemShape = recordShape({
  patientId: idShape,
  text: z.string(),
  onset: z.iso.date().nullable(),
  active: z.boolean(),
});

const announce = (write, action, problem) => {
  write.audit(action, "Problem", problem);
  write.changed("patients", write.patient.unitId);
  return problem;
};

const add = {
  method: "POST",
  url: "/patients/:id/problems",
  summary: "Add to a patient's problem list",
  roles: CLINICIAN,
  scope: patientInPath,
  body: problemForm,
  status: 201,
  answer: problemShape,
  handler: async (write) => {
    const { body, patient } = write;
    if (body.onset > wallDate(write.now, write.organisation.timeZone)) {
      throw Refusal.ofField("onset", "Cannot be in the future.");
    }
    const problem = await insertRow(write, "problems", {
      ...body,
      patientId: patient.id,
    });
    return announce(write, "problem.add", problem);
  },
};

const change = {
  method: "PATCH",
  url: "/problems/:id",
  summary: "Resolve or reopen a problem",
  roles: CLINICIAN,
  scope: patientOf("problems"),
  body: problemChanges,
  answer: problemShape,
  handler: async (write) => {
    const problem = await updateRow(
      write,
      "problems",
      write.params.id,
      write.body,
    );
    return announce(
      write,
      problem.active ? "problem.reopen" : "problem.resolve",
      problem,
    );
  },
};

export default {
  routes: [add, change],
  chart: async (context) => ({
    problems: await ownRows(context, "problems")
      .selectAll()
      .where("patientId", "=", context.patient.id)
      .orderBy("active", "desc")
      .orderBy("id", "desc")
      .execute(),
  }),
};
