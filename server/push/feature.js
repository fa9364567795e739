import { sql } from "kysely";
import { z } from "zod";
import { text } from "@bedside/rules/forms/fields";
import { HOUR } from "@bedside/rules/time";
import { hashToken } from "../auth/sessions.js";
import { ALL_STAFF } from "../http/roles.js";
import { callerScope } from "../http/scopes.js";
import { periodicTimer } from "../service/timers.js";
import { createConfirmations } from "./confirmations.js";
import { coverageRoutes } from "./coverage.js";
import { endRegistrations } from "./registrations.js";
import { serveSocket } from "./socket.js";
import { openSwitchboard } from "./switchboard.js";

const pushToken = text(512).min(32, "Use at least 32 random characters.");

const registerPhone = {
  method: "POST",
  url: "/push-tokens",
  summary:
    "Register this phone for the WebSocket at /push. `replaces` ends the phone's earlier registration",
  roles: ALL_STAFF,
  scope: callerScope,
  body: z.object({ token: pushToken, replaces: pushToken.optional() }),
  handler: async (write) => {
    const { user, session, body } = write;
    const tokenHash = hashToken(body.token);
    await endRegistrations(
      write,
      sql`("tokenHash" = ${tokenHash} and "userId" <> ${user.id})
        or ("tokenHash" = ${hashToken(body.replaces ?? "")} and "tokenHash" <> ${tokenHash})`,
    );
    const holder = {
      orgId: write.orgId,
      userId: user.id,
      sessionId: session.id,
    };
    await write.db
      .insertInto("pushTokens")
      .values({ tokenHash, ...holder })
      .onConflict((conflict) =>
        conflict.column("tokenHash").doUpdateSet(holder),
      )
      .execute();
    write.audit("push.register", "User", user);
    return { userId: user.id };
  },
};

const setUp = (app, service) => {
  const switchboard = openSwitchboard(service);
  service.confirmations = createConfirmations(service);
  app.get("/push", { websocket: true, schema: { hide: true } }, (socket) =>
    serveSocket(service, switchboard, socket),
  );
  app.addHook("preClose", async () => {
    switchboard.close();
    await service.confirmations.flush();
  });
};

const forgetLostPhones = periodicTimer(HOUR, ({ db }) =>
  sql`delete from "pushTokens" where "connectedUntil" < now() - interval '30 days'`.execute(
    db,
  ),
);

export default {
  setUp,
  routes: [registerPhone, ...coverageRoutes],
  timers: [forgetLostPhones],
  reactions: {
    signedOut: (write, { session }) =>
      endRegistrations(write, sql`"sessionId" = ${session.id}`),
    userChanged: (write, { user }) =>
      user.active || endRegistrations(write, sql`"userId" = ${user.id}`),
  },
};
