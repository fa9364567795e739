import { z } from "zod";
import { text } from "@bedside/rules/forms/fields";
import { isAnyOf, ownRows, requireRow } from "../db/rows.js";
import { ADMIN, ALL_STAFF, PUBLIC } from "../http/roles.js";
import { callerScope, organisationScope } from "../http/scopes.js";
import { presentOrganisation } from "../organisation/organisations.js";
import { presentUser, userShape } from "../users/users.js";
import { callbackPage } from "./callbackPage.js";
import { coverRoutes, endCover, endExpiredCovers } from "./cover.js";
import { forgetOldFailures } from "./failedSignIns.js";
import { identify, identityProof } from "./identify.js";
import { addInitCommand } from "./init.js";
import { endSessions, forgetOldSessions, startSession } from "./sessions.js";
import { beginAttempt, forgetOldAttempts } from "./singleSignOn.js";

const SIGN_IN_LIMIT = { rateLimit: { max: 3000 } };

const demoUsers = (db) =>
  db
    .selectFrom("users")
    .select(["authSubject", "displayName", "role"])
    .where("active", "=", true)
    .orderBy("role")
    .orderBy("id")
    .limit(12)
    .execute();

const signInOptions = {
  method: "GET",
  url: "/auth/options",
  summary: "How this server signs people in. The demo lists its invented staff",
  roles: PUBLIC,
  scope: callerScope,
  handler: async ({ service, db }) => {
    const { oidc, mode } = service.settings;
    return {
      method: oidc ? "sso" : "local",
      needsSecret: !oidc && mode === "serve",
      demo: mode === "demo",
      users: mode === "demo" ? await demoUsers(db) : [],
    };
  },
};

const startAttempt = {
  method: "POST",
  url: "/auth/attempts",
  summary:
    "Begin a single sign-on. Open `url` in a browser, then send its result with `verifier` to /auth/sso",
  roles: PUBLIC,
  scope: callerScope,
  config: SIGN_IN_LIMIT,
  body: z.object({
    redirectUri: text(500).refine(URL.canParse, "Must be a URL."),
  }),
  answer: z.object({ url: z.string(), verifier: z.string() }),
  handler: (context) => beginAttempt(context, context.body.redirectUri),
};

const signIn = {
  method: "POST",
  url: "/auth/sso",
  summary: "Sign in",
  roles: PUBLIC,
  scope: callerScope,
  body: identityProof,
  answer: z.object({ token: z.string(), user: userShape }),
  handler: async (context) => {
    const caller = await identify(context, context.body);
    const token = await context.service.write(caller, (write) =>
      startSession(write, caller.user),
    );
    return { token, user: presentUser(caller.user) };
  },
};

const signOut = {
  method: "POST",
  url: "/auth/sign-out",
  summary: "End this session",
  roles: ALL_STAFF,
  scope: callerScope,
  handler: async (write) => ({
    ended: await endSessions(write, write.user, write.session.id),
  }),
};

const signOutEverywhere = {
  method: "POST",
  url: "/users/:id/sign-out",
  summary: "End all of a user's sessions, as when a phone is lost",
  roles: ADMIN,
  scope: organisationScope,
  handler: async (write) => {
    const user = await requireRow(write, "users", write.params.id);
    return { ended: await endSessions(write, user) };
  },
};

const readSelf = {
  method: "GET",
  url: "/me",
  summary: "The caller, their units and their organisation",
  roles: ALL_STAFF,
  scope: callerScope,
  handler: async (context) => ({
    user: presentUser(context.user),
    organisation: presentOrganisation(context.organisation),
    units: await ownRows(context, "units")
      .select(["id", "name"])
      .$if(context.user.role !== "admin", (query) =>
        query.where(isAnyOf("id", context.user.workingUnitIds)),
      )
      .orderBy("name")
      .execute(),
    now: context.now,
  }),
};

const userChanged = async (write, { user }) => {
  // Otherwise reactivating the account would revive its tokens.
  if (!user.active) await endSessions(write, user);
  if (user.coverUnitId && (user.role !== "clinician" || !user.active)) {
    await endCover(write, user);
  }
};

export default {
  routes: [
    signInOptions,
    startAttempt,
    callbackPage,
    signIn,
    signOut,
    signOutEverywhere,
    readSelf,
    ...coverRoutes,
  ],
  timers: [
    endExpiredCovers,
    forgetOldAttempts,
    forgetOldFailures,
    forgetOldSessions,
  ],
  reactions: { userChanged },
  addCommands: addInitCommand,
};
