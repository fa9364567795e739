import { buffer } from "node:stream/consumers";
import PDFDocument from "pdfkit";
import { DOTS_PER_INCH, FONT_FILES, inFonts, layOut } from "./layout.js";

const POINTS_PER_DOT = 72 / DOTS_PER_INCH;

const drawPage = (pdf, { stock, lines, barcode }) => {
  const size = [stock.width, stock.height].map((dots) => dots * POINTS_PER_DOT);
  pdf.addPage({ size, margin: 0 }).scale(POINTS_PER_DOT);
  for (const { text, size, weight, x, y } of lines) {
    pdf.font(FONT_FILES[weight], size).text(text, x, y, { lineBreak: false });
  }
  let { x } = barcode;
  barcode.widths.forEach((modules, index) => {
    const width = modules * barcode.module;
    if (index % 2 === 0) pdf.rect(x, barcode.y, width, barcode.height);
    x += width;
  });
  pdf.fill("black");
};

const toPdf = async (pages) => {
  const pdf = new PDFDocument({ autoFirstPage: false, font: null });
  for (const page of pages) drawPage(pdf, page);
  pdf.end();
  return (await buffer(pdf)).toString("base64");
};

/** `^FH` lets field data spell a byte in hex, so that no name can hold a command. */
const fieldData = (text) =>
  `^FH^FD${text.replace(/[^ -~]|[\^~_\\]/gu, (letter) =>
    Buffer.from(letter).toString("hex").toUpperCase().replace(/../g, "_$&"),
  )}^FS`;

const zplLabel = ({ stock, lines, barcode }) => {
  const { lengthwise, width, height } = stock;
  const turn = lengthwise ? "R" : "N";
  const origin = ({ x, y }, depth) =>
    lengthwise ? `^FO${height - y - depth},${x}` : `^FO${x},${y}`;
  return [
    "^XA^CI28",
    lengthwise ? `^PW${height}^LL${width}` : `^PW${width}^LL${height}`,
    ...lines.map(
      (line) =>
        `${origin(line, line.size)}^A0${turn},${line.size},${line.size}${fieldData(line.text)}`,
    ),
    `${origin(barcode, barcode.height)}^BY${barcode.module}^BC${turn},${barcode.height},N,N,N,A${fieldData(barcode.code)}`,
    "^XZ\n",
  ].join("\n");
};

// The letters of European alphabets, which a ZPL printer's built-in font has.
const inPrinterFont = (letter) => /[ -~¡-žΆ-ώЁ-џ]/.test(letter);

const FORMATS = {
  pdf: { canDraw: inFonts, encode: toPdf },
  zpl: {
    canDraw: inPrinterFont,
    encode: (pages) => pages.map(zplLabel).join(""),
  },
};

/** `content` is a PDF in base64, or ZPL as text, with a page for each label. */
export const renderLabels = async (labels, format) => {
  const { canDraw, encode } = FORMATS[format];
  const pages = labels.map((label) => layOut(label, canDraw));
  const incomplete = pages.some(({ lines }) =>
    lines.some((line) => line.incomplete),
  );
  return {
    format,
    content: await encode(pages),
    warning: incomplete
      ? 'The label font lacks some letters, which print as "?". Write them in by hand.'
      : null,
  };
};
