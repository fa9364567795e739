import { saveFile } from "./saveFile";

/** A browser gets the PDF as a download, which keeps its page size for the label printer. */
export const printPdf = (base64, name) =>
  saveFile({
    name: `${name}.pdf`,
    mimeType: "application/pdf",
    content: Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0)),
  });
