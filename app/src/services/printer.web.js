import { fromBase64 } from "../utils/base64";
import { saveFile } from "./saveFile";

/** A browser gets the PDF as a download, which keeps its page size for the label printer. */
export const printPdf = (base64, name) =>
  saveFile({
    name: `${name}.pdf`,
    mimeType: "application/pdf",
    content: fromBase64(base64),
  });
