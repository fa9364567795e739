import { sql } from "kysely";
import { z } from "zod";
import { id } from "@bedside/rules/forms/fields";
import { hashToken } from "../auth/sessions.js";
import { endRegistrations } from "./registrations.js";
import { NOT_REGISTERED } from "./switchboard.js";

const HELLO_WITHIN_MS = 10_000;
const BAD_MESSAGE = 1008;
const SERVER_FAULT = 1011;

const hello = z.object({ token: z.string() });

const readJson = (data) => {
  try {
    return JSON.parse(data);
  } catch {
    return null;
  }
};

/** How a locked phone, which has no session, signs out. */
const unregister = (service, { orgId, userId, tokenHash }) =>
  service.write({ organisation: { id: orgId } }, async (write) => {
    await endRegistrations(
      write,
      sql`"tokenHash" = ${tokenHash} and "userId" = ${userId}`,
    );
    await write.emit("lockedPhoneSignedOut", { userId });
  });

/** One phone's conversation: a token, then pushes and their confirmations. */
export const serveSocket = (service, switchboard, socket) => {
  const fail = (err) => {
    service.log.error({ err }, "push socket failed");
    socket.close(SERVER_FAULT);
  };
  const silence = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
  socket.on("close", () => clearTimeout(silence));

  const listen = (phone, message) => {
    if (message?.type === "received") {
      const alertId = id.safeParse(message.id).data;
      if (alertId) service.confirmations.add(phone.userId, alertId);
    } else if (message?.type === "ping") {
      socket.send('{"type":"pong"}');
    } else if (message?.type === "unregister") {
      socket.removeAllListeners("message");
      unregister(service, phone).catch(fail);
    }
  };

  const greet = async (data) => {
    const token = hello.safeParse(readJson(data)).data?.token;
    if (!token) return socket.close(BAD_MESSAGE, "send {token} first");
    const phone = await switchboard.admit(socket, hashToken(token));
    if (!phone) return socket.close(NOT_REGISTERED, "not registered");
    clearTimeout(silence);
    socket.on("message", (next) => listen(phone, readJson(next)));
    socket.send('{"type":"ready"}');
    await switchboard.catchUp(phone);
  };
  socket.once("message", (data) => greet(data).catch(fail));
};
