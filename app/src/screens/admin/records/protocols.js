import { protocolChanges, protocolForm } from "@bedside/rules/forms/protocol";
import PdfField from "../../../components/admin/PdfField";
import Button from "../../../components/common/Button";
import { openScreen } from "../../../navigation/navigationRef";
import { attachPdf, detachPdf } from "../../../services/recordService";
import { describe } from "./describe";

const Preview = ({ record }) => (
  <Button
    title="View as saved"
    variant="outline"
    onPress={() => openScreen("Protocol", { protocolId: record.id })}
  />
);

const savePdf = async (protocol, { pdfFileId: pdf }) => {
  if (!pdf) return protocol.pdfFileId ? detachPdf(protocol.id) : protocol;
  if (!pdf.uri) return protocol;
  try {
    return await attachPdf(protocol.id, pdf);
  } catch (refusal) {
    const cause = refusal.fields?.file ?? refusal.message;
    throw Object.assign(refusal, {
      fields: {
        pdfFileId: `${cause} The title and text were saved without it.`,
      },
    });
  }
};

export default describe({
  noun: "protocol",
  titleKey: "title",
  searchBy: "title",
  menu: {
    section: "Catalogue",
    title: "Protocols",
    detail: "Text and PDFs that open from a dose",
    icon: "document-text-outline",
  },
  form: protocolForm,
  changes: protocolChanges,
  Actions: Preview,
  attach: savePdf,
  summarise: ({ title, body, pdfFileId }) => ({
    title,
    details: [],
    badges: [
      body && { text: "Text", icon: "reader" },
      pdfFileId && { text: "PDF", icon: "document-attach" },
      !body &&
        !pdfFileId && { text: "Empty", tone: "warning", icon: "warning" },
    ],
  }),
  fields: [
    { name: "title", label: "Title", required: true },
    { name: "pdfFileId", label: "PDF", type: PdfField },
    {
      name: "body",
      label: "Text",
      type: "multiline",
      numberOfLines: 10,
      hint: "Start a line with # for a heading, or with - for a list.",
    },
  ],
});
