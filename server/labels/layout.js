import { fileURLToPath } from "node:url";
import bwipjs from "bwip-js";
import { openSync } from "fontkit";
import { Refusal } from "@bedside/rules/refusals";

/** Every length is in the dots of a 203 dpi label printer, so that bars fall on whole dots. */
export const DOTS_PER_INCH = 203;

const QUIET_ZONE_MODULES = 10;
const WIDEST_MODULE = 3;
const SMALLEST_TEXT = 14;
const LINE_SPACING = 1.1;

const fontFile = (name) =>
  fileURLToPath(import.meta.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));

export const FONT_FILES = {
  regular: fontFile("DejaVuSansCondensed"),
  bold: fontFile("DejaVuSansCondensed-Bold"),
};

const fonts = {
  regular: openSync(FONT_FILES.regular),
  bold: openSync(FONT_FILES.bold),
};

export const inFonts = (character) =>
  Object.values(fonts).every((font) =>
    font.hasGlyphForCodePoint(character.codePointAt(0)),
  );

const oneLine = (text) =>
  text
    .normalize("NFC")
    .replace(/[\s\p{Cc}]+/gu, " ")
    .replace(/\p{Cf}/gu, "");

/** A letter that cannot be drawn loses its accents, or else shows as "?", never as a gap. */
const printable = (text, canDraw) => {
  const letters = [...oneLine(text)].map((letter) =>
    [letter, letter.normalize("NFD").replace(/\p{M}/gu, "")].find((form) =>
      [...form].every(canDraw),
    ),
  );
  return {
    text: letters.map((letter) => letter ?? "?").join(""),
    incomplete: letters.includes(undefined),
  };
};

const emsOf = (text, font) => font.layout(text).advanceWidth / font.unitsPerEm;

/** Shrinks a line to fit. Past the smallest size it is cut with "...", unless it is `whole`. */
const fitLine = ({ text, size, weight, whole }, width) => {
  const font = fonts[weight];
  const fitted = Math.min(size, Math.floor(width / emsOf(text, font)));
  if (whole || fitted >= SMALLEST_TEXT) return { text, size: fitted };
  const letters = [...text].slice(0, 150);
  const cut = () => `${letters.join("")}...`;
  while (emsOf(cut(), font) * SMALLEST_TEXT > width) letters.pop();
  return { text: cut(), size: SMALLEST_TEXT };
};

const unprintableCode = (problem) =>
  new Refusal("state", `This code cannot be printed as Code 128: ${problem}.`);

const placeBarcode = (code, box) => {
  if (!/^[ -~]+$/.test(code)) {
    throw unprintableCode("it holds a character that is not plain ASCII");
  }
  const [{ sbs: widths }] = bwipjs.raw({ bcid: "code128", text: code });
  const modules = widths.reduce((sum, width) => sum + width);
  const module = Math.min(
    WIDEST_MODULE,
    Math.floor(box.width / (modules + 2 * QUIET_ZONE_MODULES)),
  );
  if (module < 1) throw unprintableCode("it is too long for the label");
  const x = box.x + Math.floor((box.width - modules * module) / 2);
  return { ...box, code, widths, module, x };
};

const placeLines = (lines, box, canDraw) => {
  let { y } = box;
  return lines.map((line) => {
    const weight = line.bold ? "bold" : "regular";
    const { text, incomplete } = printable(line.text, canDraw);
    const fitted = fitLine({ ...line, text, weight }, box.width);
    const placed = { ...fitted, weight, incomplete, x: box.x, y };
    y += Math.round(line.size * LINE_SPACING);
    return placed;
  });
};

/** Places a label's text and bars, for a printer that has the letters that `canDraw` says. */
export const layOut = ({ stock, lines, code, caption }, canDraw) => {
  const barcode = placeBarcode(code, stock.barcode);
  const under = {
    ...stock.text,
    x: barcode.x,
    y: barcode.y + barcode.height + 2,
  };
  under.width = stock.barcode.x + stock.barcode.width - under.x;
  const captions = caption ? [{ text: code, size: 18, whole: true }] : [];
  return {
    stock,
    barcode,
    lines: [
      ...placeLines(lines, stock.text, canDraw),
      ...placeLines(captions, under, canDraw),
    ],
  };
};
