import { asGtin, checkDigit, gs1Date, gs1Fields } from "./gs1.js";
import { scannedText } from "./scannedText.js";

const NDC = /^(\d{4}-\d{4}-\d{2}|\d{5}-\d{3}-\d{2}|\d{5}-\d{4}-\d)$/;
const BILLING_NDC = /^\d{5}-\d{4}-\d{2}$/;
const PACKAGING_LEVELS = [..."012345678"];

/** The 10-digit NDCs that a hyphenated code may mean. The 11-digit form pads one of three parts. */
export const ndcReadings = (code) => {
  const text = code.replace(/^NDC:?\s*/i, "").replace(/\s*[-‐‑–]\s*/g, "-");
  if (NDC.test(text)) return [text.replaceAll("-", "")];
  if (!BILLING_NDC.test(text)) return [];
  const parts = text.split("-");
  const readings = parts.flatMap((part, padded) =>
    part.startsWith("0")
      ? parts
          .map((digits, at) => (at === padded ? digits.slice(1) : digits))
          .join("")
      : [],
  );
  return [...new Set(readings)];
};

const gtinOfNdc = (ndc, level) =>
  `${level}03${ndc}${checkDigit(`${level}03${ndc}`)}`;

/**
 * What a pack's barcode says. `product` is its GTIN-14 or, for a hospital's own code, its
 * exact text. A GS1 code also gives its `fields`.
 */
export const readPack = (scan) => {
  const text = scannedText(scan);
  const ndcs = ndcReadings(text);
  if (ndcs.length === 1)
    return { product: gtinOfNdc(ndcs[0], "0"), ndc: ndcs[0] };
  const bare = asGtin(text);
  if (bare) return { product: bare };
  const fields = gs1Fields(text);
  const gtin = asGtin(fields?.["01"] ?? "");
  return gtin ? { product: gtin, fields, lot: fields[10] } : { product: text };
};

/** Every product code that scans as this medication. An NDC stands for each packaging level. */
export const productCodes = ({ barcode, otherBarcodes = [] }) => [
  ...new Set(
    [barcode, ...otherBarcodes]
      .map(readPack)
      .flatMap(({ product, ndc }) =>
        ndc ? PACKAGING_LEVELS.map((level) => gtinOfNdc(ndc, level)) : product,
      ),
  ),
];

export const isPackOf = (scan, medication) =>
  productCodes(medication).includes(readPack(scan).product);

/**
 * A pack's expiry at the ward's `YYYY-MM-DDTHH:mm`: `{date, expired}`, `{unreadable}`, or `{}`
 * when the code has none. A pack is good through its last day.
 */
export const expiryOf = ({ fields }, wallTime) => {
  const stamp = fields?.[7003];
  const digits = stamp?.slice(0, 6) ?? fields?.[17];
  if (digits === undefined) return {};
  const date = gs1Date(digits, Number(wallTime.slice(0, 4)));
  const time = (stamp?.slice(6) ?? "2359").match(/^([01]\d|2[0-3])([0-5]\d)$/);
  if (!date || !time) return { unreadable: true };
  return { date, expired: wallTime > `${date}T${time[1]}:${time[2]}` };
};
