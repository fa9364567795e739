import fs from "node:fs";
import path from "node:path";
import { markedEncoding } from "../hl7/decode.js";
import { BATCH_WRAPPER } from "../hl7/message.js";

// UTF-8's byte-order mark, read a byte at a time.
const MARK = "\u00ef\u00bb\u00bf";
const MESSAGE_FILE = /\.(hl7|txt|er7|msg|dat)$/i;
const byName = new Intl.Collator("en", { numeric: true }).compare;

const filesUnder = (given) =>
  fs.statSync(given).isDirectory()
    ? fs
        .readdirSync(given, { recursive: true })
        .filter((name) => MESSAGE_FILE.test(name))
        .sort(byName)
        .map((name) => path.join(given, name))
    : [given];

/** A file's messages, byte for byte, since each may declare its own character set. */
const messagesIn = (bytes) => {
  const marked = markedEncoding(bytes);
  const body = marked
    ? Buffer.from(new TextDecoder(marked).decode(bytes))
    : bytes;
  // eslint-disable-next-line no-control-regex -- a capture keeps MLLP's own markers
  const lines = body.toString("latin1").split(/[\r\n\u000b\u001c]+/);
  const messages = [];
  for (const line of lines) {
    const bare = line.replace(MARK, "").trimStart();
    if (!bare || BATCH_WRAPPER.test(bare)) continue;
    if (/^MSH\W/.test(bare) || messages.length === 0)
      messages.push(marked ? MARK : "");
    messages[messages.length - 1] += `${line}\r`;
  }
  return (messages.length > 0 ? messages : [""]).map((text) =>
    Buffer.from(text, "latin1"),
  );
};

/** Every message in some files and folders, as `{name, bytes}`. */
export function* readMessageFiles(paths) {
  for (const file of paths.flatMap(filesUnder)) {
    const messages = messagesIn(fs.readFileSync(file));
    for (const [at, bytes] of messages.entries()) {
      yield { name: messages.length > 1 ? `${file}#${at + 1}` : file, bytes };
    }
  }
}
