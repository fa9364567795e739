import { Unreadable } from "./Unreadable.js";

const BYTE_ORDER_MARKS = {
  efbbbf: "utf-8",
  fffe: "utf-16le",
  feff: "utf-16be",
};

// HL7 table 0211, where its names are not the web's.
const CHARACTER_SETS = {
  UNICODE: "utf-8",
  "UNICODE UTF-8": "utf-8",
  "GB 18030-2000": "gb18030",
  "KS X 1001": "euc-kr",
  "BIG-5": "big5",
  "ISO IR87": "iso-2022-jp",
};
const UNDECLARED = ["", "ASCII", "US-ASCII", "ISO IR6"];

export const markedEncoding = (bytes) => {
  const start = bytes.toString("hex", 0, 3);
  return BYTE_ORDER_MARKS[start] ?? BYTE_ORDER_MARKS[start.slice(0, 4)];
};

/** The encoding that a value of MSH-18 names, or null where it names none. */
export const encodingNamed = (characterSet) => {
  const name = characterSet.toUpperCase();
  if (UNDECLARED.includes(name)) return null;
  return CHARACTER_SETS[name] ?? name.replace(/^(ISO ?)?8859\//, "iso-8859-");
};

export const decodeBytes = (bytes, encoding) => {
  try {
    return new TextDecoder(encoding ?? "utf-8", { fatal: true }).decode(bytes);
  } catch (error) {
    // A stray µ from a sender that declares nothing must not cost a result.
    if (!encoding) return new TextDecoder("windows-1252").decode(bytes);
    throw new Unreadable(
      error instanceof RangeError
        ? `The character set "${encoding.slice(0, 30)}" in MSH-18 is not supported.`
        : `The message declares ${encoding} but is not valid ${encoding}.`,
    );
  }
};

/** For the few bytes of a `\X…\` escape, which are not worth refusing a message over. */
export const decodeLoosely = (bytes, encoding) => {
  try {
    return decodeBytes(bytes, encoding);
  } catch {
    return decodeBytes(bytes, null);
  }
};
