import { randomBytes } from "node:crypto";
import { parseMessage, peekHeader } from "./message.js";
import { firstNamed } from "./segment.js";

const ESCAPES = { "|": "F", "^": "S", "~": "R", "\\": "E", "&": "T" };
const ASKS_FOR_COMMIT = ["AL", "SU"];

const escaped = (text) =>
  text
    .replace(/\s+/g, " ")
    .replace(/[|^~\\&]/g, (delimiter) => `\\${ESCAPES[delimiter]}\\`);

const components = (header, field) =>
  [1, 2, 3]
    .map((at) => escaped(header.get(field, at)))
    .join("^")
    .replace(/\^+$/, "");

/** The one answer to a frame. MSA-3 reads "applied: …", "held: …" or "refused: …". */
export const ackFor = (frame, { status, outcome, errorCode }, now) => {
  const header = peekHeader(frame);
  const accepted = ASKS_FOR_COMMIT.includes(header.code(15)) ? "CA" : "AA";
  const refused = status === "refused";
  const text = escaped(`${status}: ${outcome}`);
  const segments = [
    [
      "MSH|^~\\&",
      components(header, 5) || "BEDSIDE",
      ...[6, 3, 4].map((field) => components(header, field)),
      `${now.toISOString().replace(/\D/g, "").slice(0, 14)}+0000`,
      "",
      `ACK^${escaped(header.get(9, 2))}^ACK`,
      randomBytes(10).toString("hex"),
      escaped(header.get(11)) || "P",
      escaped(header.get(12)) || "2.5.1",
      "|||||UNICODE UTF-8",
    ],
    ["MSA", refused ? "AR" : accepted, escaped(header.get(10)), text],
    ...(refused ? [["ERR||", `${errorCode}^^HL70357`, "E|||", text]] : []),
  ];
  return Buffer.from(
    segments.map((fields) => `${fields.join("|")}\r`).join(""),
  );
};

/** An acknowledgement, ours or another receiver's, as `{code, controlId, text}`. */
export const readAck = (frame) => {
  const answer = firstNamed(parseMessage(frame.toString()).segments, "MSA");
  return {
    code: answer.code(1),
    controlId: answer.get(2),
    text: answer.text(3),
  };
};
