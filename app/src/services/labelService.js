import api from "./api";
import { printPdf } from "./printer";
import { saveFile } from "./saveFile";

const REQUESTS = {
  labels: ({ patientId, specimenIds }) => [
    `/patients/${patientId}/specimens/labels`,
    { specimenIds },
  ],
  wristband: ({ patientId }) => [`/patients/${patientId}/wristband`],
  badge: ({ userId, badgeCode }) => [`/users/${userId}/badge`, { badgeCode }],
};

/** Prints a PDF, or hands over ZPL as a file. Resolves with the server's warning, or null. */
export const printLabels = async (kind, subject, format) => {
  const [path, body] = REQUESTS[kind](subject);
  const { content, warning } = await api.post(path, { ...body, format });
  await (format === "pdf"
    ? printPdf(content, kind)
    : saveFile({ name: `${kind}.zpl`, mimeType: "text/plain", content }));
  return warning;
};
