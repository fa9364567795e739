import { sql } from "kysely";
import { z } from "zod";
import { reasonForm } from "@bedside/rules/forms/fields";
import { VITALS, VITAL_TYPES, vitalsForm } from "@bedside/rules/forms/vital";
import { Refusal } from "@bedside/rules/refusals";
import { pageOf, wholeList } from "../db/paging.js";
import { insertRow, requireRow, updateRow } from "../db/rows.js";
import { CLINICIAN } from "../http/roles.js";
import { patientInPath, patientOf } from "../http/scopes.js";
import { idShape, recordShape, timeShape } from "../http/shapes.js";

const vitalShape = recordShape({
  patientId: idShape,
  type: z.enum(VITAL_TYPES),
  value: z.string(),
  unit: z.string(),
  recordedAt: timeShape,
  recordedBy: idShape,
});

const record = {
  method: "POST",
  url: "/patients/:id/vitals",
  summary: "Record a set of vital signs",
  roles: CLINICIAN,
  scope: patientInPath,
  body: vitalsForm,
  status: 201,
  answer: pageOf(vitalShape),
  handler: async (write) => {
    const { patient, body } = write;
    if (patient.status === "discharged") throw new Refusal("discharged");
    const vitals = [];
    for (const type of VITAL_TYPES.filter((each) => body[each])) {
      const vital = await insertRow(write, "vitals", {
        ...VITALS[type].read(body[type]),
        type,
        patientId: patient.id,
        recordedBy: write.user.id,
        recordedAt: write.now,
      });
      write.audit("vital.record", "Vital", vital);
      vitals.push(vital);
    }
    write.changed("patients", patient.unitId);
    return wholeList(vitals);
  },
};

const withdraw = {
  method: "POST",
  url: "/vitals/:id/withdraw",
  summary: "Mark a vital sign as entered in error",
  roles: CLINICIAN,
  scope: patientOf("vitals"),
  body: reasonForm,
  answer: vitalShape,
  handler: async (write) => {
    const { id, withdrawnReason } = await requireRow(
      write,
      "vitals",
      write.params.id,
    );
    if (withdrawnReason)
      throw new Refusal("state", "This is already marked as entered in error.");
    const vital = await updateRow(write, "vitals", id, {
      withdrawnReason: write.body.reason,
    });
    write.audit("vital.withdraw", "Vital", vital, write.body);
    write.changed("patients", write.patient.unitId);
    return vital;
  },
};

const latestVitals = async ({ db, patient }) => {
  const { rows } = await sql`
    select latest.* from unnest(${VITAL_TYPES}::text[]) with ordinality as wanted (type, place)
    cross join lateral (
      select * from vitals
      where "patientId" = ${patient.id} and type = wanted.type and "withdrawnReason" is null
      order by id desc limit 1
    ) latest
    order by place
  `.execute(db);
  return rows;
};

export default {
  routes: [record, withdraw],
  chart: async (context) => ({ vitals: await latestVitals(context) }),
};
