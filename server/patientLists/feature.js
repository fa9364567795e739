import { z } from "zod";
import { patientListForm } from "@bedside/rules/forms/chart";
import { id } from "@bedside/rules/forms/fields";
import { compareBeds } from "@bedside/rules/names";
import { Refusal } from "@bedside/rules/refusals";
import { requirePatientAccess } from "../auth/access.js";
import { pageOf, wholeList } from "../db/paging.js";
import {
  insertRow,
  isAnyOf,
  ownRows,
  unknownId,
  updateRow,
} from "../db/rows.js";
import { CHART_READERS } from "../http/roles.js";
import { callerScope, patientInBody } from "../http/scopes.js";
import { idShape, recordShape } from "../http/shapes.js";
import { patientRows } from "../patients/patientRows.js";
import { patientShape } from "../patients/patients.js";

const MAX_LISTS = 20;
const MAX_PATIENTS = 100;

const listShape = recordShape({
  ownerId: idShape,
  name: z.string(),
  patientIds: z.array(idShape),
});

const myLists = (context) =>
  ownRows(context, "patientLists")
    .selectAll()
    .where("ownerId", "=", context.user.id);

const requireMyList = async (context) => {
  const list = await myLists(context)
    .where("id", "=", context.params.id)
    .$if(context.db.isTransaction, (query) => query.forUpdate())
    .executeTakeFirst();
  if (!list) throw unknownId("id");
  return list;
};

const mayReach = (context, patient) =>
  requirePatientAccess(context, patient).then(
    () => true,
    (error) => {
      if (error instanceof Refusal) return false;
      throw error;
    },
  );

/** Being on a list opens no door: a patient who moved out of the owner's reach is left out. */
const visiblePatients = async (context, { patientIds }) => {
  const patients = await patientRows(context)
    .where(isAnyOf("patients.id", patientIds))
    .execute();
  const reached = await Promise.all(
    patients.map((patient) => mayReach(context, patient)),
  );
  return patients.filter((_, index) => reached[index]).sort(compareBeds);
};

const announce = (write, action, list, patientId) => {
  write.audit(`list.${action}`, "PatientList", { ...list, patientId });
  write.changed("patients", write.user.id);
  return list;
};

const routes = [
  {
    method: "GET",
    url: "/patient-lists",
    summary: "The caller's custom lists",
    answer: pageOf(listShape),
    handler: async (context) =>
      wholeList(await myLists(context).orderBy("id").execute()),
  },
  {
    method: "POST",
    url: "/patient-lists",
    summary: "Create a custom list",
    body: patientListForm,
    status: 201,
    handler: async (write) => {
      if ((await myLists(write).execute()).length >= MAX_LISTS) {
        throw new Refusal(
          "state",
          `You can keep ${MAX_LISTS} lists. Delete one first.`,
        );
      }
      const fields = { ...write.body, ownerId: write.user.id };
      return announce(
        write,
        "create",
        await insertRow(write, "patientLists", fields),
      );
    },
  },
  {
    method: "PATCH",
    url: "/patient-lists/:id",
    summary: "Rename a custom list",
    body: patientListForm,
    handler: async (write) => {
      const list = await requireMyList(write);
      return announce(
        write,
        "rename",
        await updateRow(write, "patientLists", list.id, write.body),
      );
    },
  },
  {
    method: "DELETE",
    url: "/patient-lists/:id",
    summary: "Delete a custom list",
    handler: async (write) => {
      const list = await requireMyList(write);
      await write.db
        .deleteFrom("patientLists")
        .where("id", "=", list.id)
        .execute();
      return announce(write, "delete", list);
    },
  },
  {
    method: "GET",
    url: "/patient-lists/:id/patients",
    summary:
      "A custom list's patients, discharged ones too, if the caller may still reach them",
    answer: pageOf(patientShape),
    handler: async (context) =>
      wholeList(await visiblePatients(context, await requireMyList(context))),
  },
  {
    method: "POST",
    url: "/patient-lists/:id/patients",
    summary: "Add a patient to a custom list",
    scope: patientInBody,
    body: z.object({ patientId: id }),
    handler: async (write) => {
      const list = await requireMyList(write);
      // The owner cannot remove patients whom they cannot see, so a full list sheds them.
      const kept =
        list.patientIds.length < MAX_PATIENTS
          ? list.patientIds
          : (await visiblePatients(write, list)).map((patient) => patient.id);
      const patientIds = [...new Set([...kept, write.patient.id])];
      if (patientIds.length > MAX_PATIENTS) {
        throw new Refusal(
          "state",
          `A list holds ${MAX_PATIENTS} patients. Remove one first.`,
        );
      }
      const saved = await updateRow(write, "patientLists", list.id, {
        patientIds,
      });
      return announce(write, "add", saved, write.patient.id);
    },
  },
  {
    method: "DELETE",
    url: "/patient-lists/:id/patients/:patientId",
    summary: "Take a patient off a custom list",
    handler: async (write) => {
      const { patientId } = write.params;
      const list = await requireMyList(write);
      if (!list.patientIds.includes(patientId)) return list;
      const patientIds = list.patientIds.filter((each) => each !== patientId);
      const saved = await updateRow(write, "patientLists", list.id, {
        patientIds,
      });
      return announce(write, "remove", saved, patientId);
    },
  },
];

export default {
  routes: routes.map((route) => ({
    roles: CHART_READERS,
    scope: callerScope,
    answer: listShape,
    ...route,
  })),
};
