import { Unreadable } from "./Unreadable.js";
import { decodeBytes, encodingNamed, markedEncoding } from "./decode.js";
import { CONTROL_CHARACTERS, STANDARD_SYNTAX, Segment } from "./segment.js";

export const MAX_MESSAGE_BYTES = 2 * 1024 * 1024;
const MAX_SEGMENTS = 2000;
const HEADER_BYTES = 4096;

export const BATCH_WRAPPER = /^(FHS|BHS|BTS|FTS)\W/;
const HEADER = /^MSH([^\w\s])([^\w\s]{2,8}?)\1/;
const DAMAGED_SEGMENT = /^.{0,4}\|\d+\|/;
// The field that holds free text, where senders leave raw line breaks.
const TEXT_FIELDS = { OBX: 5, NTE: 3 };

const linesOf = (text) =>
  text
    .replace(CONTROL_CHARACTERS, "")
    .split(/[\r\n]+/)
    .map((line) => line.trim())
    .filter((line) => line && !BATCH_WRAPPER.test(line));

const syntaxOf = (headerLine = "") => {
  const [, field, declared] = HEADER.exec(headerLine) ?? [];
  if (!field) return null;
  const [component, repetition, escape, subcomponent] = new Set(declared);
  return {
    field,
    component,
    repetition: repetition ?? STANDARD_SYNTAX.repetition,
    escape: escape ?? STANDARD_SYNTAX.escape,
    subcomponent: subcomponent ?? STANDARD_SYNTAX.subcomponent,
  };
};

/** The MSH segment as far as it can be read, even of a message that cannot. Never throws. */
export const peekHeader = (bytes) => {
  const decoder = new TextDecoder(markedEncoding(bytes) ?? "utf-8");
  const [line] = linesOf(decoder.decode(bytes.subarray(0, HEADER_BYTES)));
  const syntax = syntaxOf(line);
  return new Segment(syntax ? line : "", syntax ?? STANDARD_SYNTAX);
};

export const typeOf = (header) =>
  [header.code(9, 1), header.code(9, 2)].filter(Boolean).join("^");

const segmentsOf = (lines, syntax) => {
  const segments = [];
  for (const [index, line] of lines.entries()) {
    const previous = segments.at(-1);
    const continueWith = (more) =>
      segments.splice(-1, 1, new Segment(previous.line + more, syntax));
    const hasName = /^[A-Z][A-Z0-9]{2}/.test(line);
    const inText =
      previous && TEXT_FIELDS[previous.name] === previous.fields.length - 1;
    const isSegment =
      hasName && (line[3] === syntax.field || (line.length === 3 && !inText));
    if (isSegment && line.startsWith("ADD")) continueWith(line.slice(4));
    else if (isSegment) segments.push(new Segment(line, syntax));
    else if (inText && !DAMAGED_SEGMENT.test(line)) {
      continueWith(`${syntax.escape}.br${syntax.escape}${line}`);
    } else throw new Unreadable(`Line ${index + 1} is not a segment.`, 100);
  }
  return segments;
};

export const messageOf = (segments) => ({
  header: segments[0],
  segments,
  type: typeOf(segments[0]),
  text: segments.map(({ line }) => line).join("\r"),
});

/** Reads decoded text as `{header, segments, type, text}`, or throws `Unreadable`. */
export const parseMessage = (text) => {
  const lines = linesOf(text);
  const syntax = syntaxOf(lines[0]);
  if (!syntax) {
    throw new Unreadable("The message does not begin with MSH|^~\\&|.", 100);
  }
  if (lines.length > MAX_SEGMENTS) {
    throw new Unreadable(`Too large: over ${MAX_SEGMENTS} segments.`);
  }
  const segments = segmentsOf(lines, syntax);
  if (segments.findLastIndex(({ name }) => name === "MSH") > 0) {
    throw new Unreadable("Send one message in each frame.", 100);
  }
  syntax.encoding = encodingNamed(segments[0].get(18));
  return messageOf(segments);
};

export const readMessage = (bytes) => {
  if (bytes.length > MAX_MESSAGE_BYTES) {
    throw new Unreadable(`Too large: over ${MAX_MESSAGE_BYTES} bytes.`);
  }
  const encoding =
    markedEncoding(bytes) ?? encodingNamed(peekHeader(bytes).get(18));
  return parseMessage(decodeBytes(bytes, encoding));
};
