const SYMBOLOGY_PREFIX = /^\][A-Za-z][0-9A-Za-z]/;
const GROUP_SEPARATOR = "\u001d";

/** How long a wristband scan proves that the clinician is at the bedside. */
export const SCAN_LIFETIME_SECONDS = 600;

/** What a barcode holds, without what a scanner adds: a prefix, a leading GS, a line end. */
export const scannedText = (scan) => {
  const text = scan.trim().replace(SYMBOLOGY_PREFIX, "");
  return text.startsWith(GROUP_SEPARATOR) ? text.slice(1) : text;
};

/** Wristbands, labels and badges match exactly: `00123` is not `123`. */
export const sameCode = (scan, code) => scannedText(scan) === scannedText(code);
