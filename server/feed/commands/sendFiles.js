import { StartupError } from "../../cli/StartupError.js";
import { tally } from "../apply/tally.js";
import { peekHeader, typeOf } from "../hl7/message.js";
import { connectFeed } from "../mllp/client.js";
import { readMessageFiles } from "./files.js";

const ACCEPTED = ["AA", "CA"];

/** Sends files in order and prints a line for each. Returns whether all were accepted. */
export const sendFiles = async (paths, address, { before, after } = {}) => {
  const feed = await connectFeed(address);
  const acks = [];
  try {
    for (const { name, bytes } of readMessageFiles(paths)) {
      await before?.(bytes);
      const ack = await feed.send(bytes);
      acks.push(ack);
      const remark = (await after?.()) ?? [];
      console.log(
        [name, typeOf(peekHeader(bytes)), ack.code, ack.text, ...remark].join(
          "\t",
        ),
      );
    }
  } finally {
    feed.close();
  }
  if (acks.length === 0)
    throw new StartupError("Found no .hl7 or .txt file there.");
  const statuses = acks.map(
    ({ code, text }) => /^[a-z]+(?=:)/.exec(text)?.[0] ?? code,
  );
  console.log(`${acks.length} sent: ${tally(statuses.sort())}`);
  return acks.every(({ code }) => ACCEPTED.includes(code));
};
