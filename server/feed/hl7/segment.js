import { decodeLoosely } from "./decode.js";

const LINE_BREAK = /^\.(br|sp|ce)/i;
const FORMATTING = /^([HN]|\.(fi|nf|in|ti|sk).*|[CMZ][0-9A-F]{4,6})$/;
const HEX = /^X((?:[0-9a-f]{2})+)$/i;
const HL7_NULL = '""';

export const CONTROL_CHARACTERS = /[^\P{Cc}\t\r\n]/gu;

const readEscape = (name, syntax) => {
  const delimiter = {
    F: syntax.field,
    S: syntax.component,
    R: syntax.repetition,
    E: syntax.escape,
    T: syntax.subcomponent,
    P: "#",
  }[name];
  if (typeof delimiter === "string") return delimiter;
  if (LINE_BREAK.test(name)) return "\n";
  if (FORMATTING.test(name)) return "";
  const hex = HEX.exec(name)?.[1];
  if (!hex) return null;
  return decodeLoosely(Buffer.from(hex, "hex"), syntax.encoding)
    .replace(CONTROL_CHARACTERS, "")
    .replace(/\r\n?/g, "\n");
};

/** An escape character that starts no known sequence is kept as text. */
const unescaped = (raw, syntax) => {
  if (!raw.includes(syntax.escape)) return raw;
  const [first, ...parts] = raw.split(syntax.escape);
  let text = first;
  for (let at = 0; at < parts.length; at++) {
    const meaning =
      at + 1 < parts.length ? readEscape(parts[at], syntax) : null;
    text +=
      meaning === null ? syntax.escape + parts[at] : meaning + parts[++at];
  }
  return text;
};

const plain = (raw = "", syntax) =>
  raw.trim() === HL7_NULL ? "" : unescaped(raw, syntax).trim().normalize();

/** One repetition of a field. Positions count from 1, and whatever is absent reads as "". */
class Value {
  constructor(raw, syntax) {
    this.raw = raw;
    this.syntax = syntax;
  }

  get(component = 1, subcomponent = 1) {
    const { raw, syntax } = this;
    const part = raw.split(syntax.component)[component - 1] ?? "";
    return plain(part.split(syntax.subcomponent)[subcomponent - 1], syntax);
  }

  /** A component as free text, where senders often leave `&` unescaped. */
  words(component) {
    const { raw, syntax } = this;
    return plain(raw.split(syntax.component)[component - 1], syntax);
  }

  /** All of it as free text. */
  get text() {
    return plain(this.raw, this.syntax);
  }

  /** A coded value's wording, or failing that its code. */
  get label() {
    return [2, 9, 5, 1, 4].map((at) => this.words(at)).find(Boolean) ?? "";
  }

  /** A coded value's code and alternate code. */
  get codes() {
    return [this.get(1), this.get(4)].filter(Boolean);
  }
}

/** Values stay text: `98.00` is not 98, and a time has no zone until we give it one. */
export class Segment {
  constructor(line, syntax) {
    this.line = line;
    this.syntax = syntax;
    this.fields = line.split(syntax.field);
    this.name = this.fields[0];
    // MSH-1 is the separator itself.
    if (this.name === "MSH") this.fields.splice(1, 0, syntax.field);
  }

  repeats(field) {
    return (this.fields[field] ?? "")
      .split(this.syntax.repetition)
      .map((raw) => new Value(raw, this.syntax));
  }

  first(field) {
    return this.repeats(field)[0];
  }

  get(field, component, subcomponent) {
    return this.first(field).get(component, subcomponent);
  }

  /** A value from an HL7 table, in upper case. */
  code(field, component) {
    return this.get(field, component).toUpperCase();
  }

  /** A free-text field, with a line for each repetition. */
  text(field) {
    const lines = this.repeats(field).map(({ text }) => text);
    return lines.join("\n").trim();
  }
}

export const STANDARD_SYNTAX = {
  field: "|",
  component: "^",
  repetition: "~",
  escape: "\\",
  subcomponent: "&",
};

const ABSENT = new Segment("", STANDARD_SYNTAX);

export const named = (segments, ...names) =>
  segments.filter(({ name }) => names.includes(name));

/** The first segment of that name, or one whose fields are all empty. */
export const firstNamed = (segments, name) =>
  segments.find((segment) => segment.name === name) ?? ABSENT;

/** Cuts segments into runs, each led by one that `leads`. What precedes the first is dropped. */
export const runsOf = (segments, leads) => {
  const runs = [];
  for (const segment of segments) {
    if (leads(segment, runs.at(-1))) runs.push([]);
    runs.at(-1)?.push(segment);
  }
  return runs;
};

export const notesIn = (segments) =>
  named(segments, "NTE")
    .map((note) => note.text(3))
    .filter(Boolean);
