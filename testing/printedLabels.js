import { getDocument } from "pdfjs-dist/legacy/build/pdf.mjs";

const POINTS_PER_INCH = 72;
const PRINTER_DPI = 203;

/** Each page of a base64 PDF: its size, its lines of text, and `toPng()` as a printer draws it. */
export const readPdf = async (base64) => {
  const data = new Uint8Array(Buffer.from(base64, "base64"));
  const pdf = await getDocument({ data }).promise;
  const readPage = async (number) => {
    const page = await pdf.getPage(number);
    const { items } = await page.getTextContent();
    const toPng = async () => {
      const viewport = page.getViewport({
        scale: PRINTER_DPI / POINTS_PER_INCH,
      });
      const { canvas } = pdf.canvasFactory.create(
        viewport.width,
        viewport.height,
      );
      await page.render({ canvas, viewport }).promise;
      return canvas.toBuffer("image/png");
    };
    return {
      inches: page.view.slice(2).map((points) => points / POINTS_PER_INCH),
      lines: items.map(({ str }) => str).filter((line) => line.trim()),
      toPng,
    };
  };
  return Promise.all(
    Array.from({ length: pdf.numPages }, (_, index) => readPage(index + 1)),
  );
};
