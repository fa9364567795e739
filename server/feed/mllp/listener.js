import { once } from "node:events";
import net from "node:net";
import tls from "node:tls";
import { explainListenError } from "../../start.js";
import { framed, framesFrom } from "./frames.js";
import { senderRules } from "./senders.js";

const MAX_CONNECTIONS = 64;
const SOCKETS = {
  allowHalfOpen: true,
  noDelay: true,
  keepAlive: true,
  keepAliveInitialDelay: 60_000,
};

/** Answers each connection's frames one at a time, in order, with `answer(frame)`. */
export const listen = async ({ host, port, env, log }, answer) => {
  const senders = senderRules(host, env);
  const sockets = new Set();
  const answering = new Set();

  const converse = async (socket) => {
    for await (const frame of framesFrom(socket)) {
      if (socket.destroyed) return;
      const pending = answer(frame);
      answering.add(pending);
      const ack = await pending.finally(() => answering.delete(pending));
      await new Promise((resolve) => socket.write(framed(ack), resolve));
    }
    socket.end();
  };

  const accept = (socket) => {
    socket.on("error", () => {});
    converse(socket).catch((error) => {
      // With no acknowledgement, the sender keeps the message and sends it again.
      if (!socket.destroyed)
        log.error({ err: error }, "feed message not stored");
      socket.destroy();
    });
  };

  const server = senders.tls
    ? tls.createServer({ ...SOCKETS, ...senders.tls }, accept)
    : net.createServer(SOCKETS, accept);
  server.maxConnections = MAX_CONNECTIONS;
  server.prependListener("connection", (socket) => {
    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
    if (senders.allows(socket.remoteAddress)) return;
    log.warn({ sender: socket.remoteAddress }, "feed sender not allowed");
    socket.destroy();
  });
  await once(server.listen(port, host), "listening").catch((error) => {
    throw explainListenError(error, { host, port, option: "--mllp-port" });
  });
  server.on("error", (error) => log.error({ err: error }, "feed port failed"));

  return {
    port: server.address().port,
    close: async () => {
      server.close();
      sockets.forEach((socket) => socket.destroy());
      await Promise.allSettled(answering);
    },
  };
};
