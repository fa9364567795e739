import { once } from "node:events";
import net from "node:net";
import tls from "node:tls";
import { readAck } from "../hl7/ack.js";
import { framed, framesFrom } from "./frames.js";

const ANSWER_WITHIN_MS = 30_000;

const connectionError = (message) =>
  Object.assign(new Error(message), { code: "ENOACK" });

/** One connection to a feed. `send` resolves to the message's `{code, controlId, text}`. */
export const connectFeed = async ({ host = "127.0.0.1", port, secure }) => {
  const socket = secure
    ? tls.connect({ host, port, ...secure })
    : net.connect({ host, port });
  await once(socket, secure ? "secureConnect" : "connect");
  socket.setNoDelay().on("error", () => {});
  const answers = framesFrom(socket);

  const nextAck = async () => {
    const giveUp = setTimeout(
      () => socket.destroy(connectionError("The feed did not answer in 30 s.")),
      ANSWER_WITHIN_MS,
    );
    const { value } = await answers.next().finally(() => clearTimeout(giveUp));
    if (!value) throw connectionError("The feed hung up without answering.");
    return readAck(value);
  };

  return {
    socket,
    nextAck,
    send: (message) => {
      socket.write(framed(Buffer.from(message)));
      return nextAck();
    },
    close: () => socket.destroy(),
  };
};
