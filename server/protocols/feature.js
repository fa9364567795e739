import { z } from "zod";
import { protocolChanges, protocolForm } from "@bedside/rules/forms/protocol";
import { Refusal } from "@bedside/rules/refusals";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, requireRow, updateVersioned } from "../db/rows.js";
import { sendFile, storeFile, uploadedFile } from "../files/files.js";
import { recordRoutes } from "../http/recordRoutes.js";
import { ADMIN, CHART_READERS } from "../http/roles.js";
import { organisationScope } from "../http/scopes.js";
import { idShape, recordShape } from "../http/shapes.js";

// Readers look this far from each end of a PDF for its markers.
const MARKER_REACH = 1024;

const protocolShape = recordShape({
  title: z.string(),
  body: z.string(),
  pdfFileId: idShape.nullable(),
});

const pdfFile = uploadedFile
  .refine(
    (file) => file.subarray(0, MARKER_REACH).includes("%PDF-"),
    "Must be a PDF.",
  )
  .refine(
    (file) => file.subarray(-MARKER_REACH).includes("%%EOF"),
    "This PDF is cut short. Save it again.",
  );

const create = async (write, fields) => {
  const protocol = await insertRow(write, "protocols", fields);
  write.audit("protocol.create", "Protocol", protocol);
  write.changed("protocols");
  return protocol;
};

const change = async (write, before, changes) => {
  const protocol = await updateVersioned(
    write,
    "protocols",
    before.id,
    changes,
  );
  write.audit(
    "protocol.change",
    "Protocol",
    protocol,
    changedFields(before, protocol),
  );
  write.changed("protocols");
  return protocol;
};

const pdfRoute = (route, act) => ({
  url: "/protocols/:id/pdf",
  scope: organisationScope,
  handler: async (context) =>
    act(context, await requireRow(context, "protocols", context.params.id)),
  ...route,
});

const attachPdf = pdfRoute(
  {
    method: "POST",
    summary: "Attach a PDF to a protocol, in place of any earlier one",
    roles: ADMIN,
    multipart: true,
    body: z.object({ file: pdfFile }),
    answer: protocolShape,
  },
  async (write, protocol) =>
    change(write, protocol, {
      pdfFileId: await storeFile(write, "application/pdf", write.body.file),
    }),
);

const detachPdf = pdfRoute(
  {
    method: "DELETE",
    summary: "Take the PDF off a protocol",
    roles: ADMIN,
    answer: protocolShape,
  },
  (write, protocol) => change(write, protocol, { pdfFileId: null }),
);

const readPdf = pdfRoute(
  { method: "GET", summary: "A protocol's PDF", roles: CHART_READERS },
  (context, { pdfFileId }) => {
    if (!pdfFileId) throw new Refusal("not-found", "This protocol has no PDF.");
    return sendFile(context, pdfFileId);
  },
);

export default {
  routes: [
    attachPdf,
    detachPdf,
    readPdf,
    ...recordRoutes({
      path: "/protocols",
      table: "protocols",
      noun: "protocol",
      form: protocolForm,
      changes: protocolChanges,
      shape: protocolShape,
      searchIn: ["title"],
      readers: CHART_READERS,
      create,
      change,
    }),
  ],
};
