import api, { getAllPages } from "./api";
import { submitOrQueue } from "./draftQueue";
import { serverNow } from "./serverClock";

export const templatesQuery = () => ({
  queryKey: ["templates", "all"],
  queryFn: () => getAllPages("/templates"),
});

export const interventionsQuery = (patientId) => ({
  queryKey: ["documentation", patientId, "interventions"],
  queryFn: () => api.get(`/patients/${patientId}/interventions`),
});

export const activeInterventionsQuery = () => ({
  queryKey: ["documentation", "active"],
  queryFn: () => api.get("/interventions"),
});

export const entriesQuery = (patientId, interventionId) => ({
  queryKey: ["documentation", patientId, "entries", interventionId],
  queryFn: () =>
    getAllPages(`/patients/${patientId}/entries`, { interventionId }),
});

export const startIntervention = (patientId, templateId) =>
  api.post(`/patients/${patientId}/interventions`, { templateId });

export const discontinueIntervention = (interventionId) =>
  api.post(`/interventions/${interventionId}/discontinue`);

/** Sends or queues a request. A `draft` that is being fixed keeps the time of its first writing. */
const submit = ({ body, ...request }, draft) =>
  submitOrQueue({
    ...request,
    body: {
      ...body,
      writtenAt: draft?.body.writtenAt ?? new Date(serverNow()).toISOString(),
    },
    replaces: draft?.id,
  });

const answersTo = (template) => ({
  templateId: template.id,
  templateVersion: template.version,
});

/** Documents from a `template`, or edits an `entry`. */
export const entryRequest = ({ patientId, template, entry, values }) => ({
  ...(entry
    ? {
        url: `/entries/${entry.id}/edit`,
        body: { values },
        title: `Edit of ${entry.templateName}`,
      }
    : {
        url: `/patients/${patientId}/entries`,
        body: { ...answersTo(template), values },
        title: template.name,
      }),
  patientId,
  fix: { screen: "Document", params: { patientId, template, entry } },
});

export const submitEntry = (form, draft) => submit(entryRequest(form), draft);

export const batchRequest = ({ template, patients, entries }) => ({
  url: "/entries/batch",
  body: { ...answersTo(template), entries },
  title: `Batch: ${template.name}`,
  fix: { screen: "BatchDocument", params: { template, patients } },
});

export const submitBatch = (batch, draft) => submit(batchRequest(batch), draft);
