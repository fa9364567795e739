import { z } from "zod";
import { isAnyOf, ownRows } from "../db/rows.js";
import { ALL_STAFF, PUBLIC } from "../http/roles.js";
import { callerScope } from "../http/scopes.js";
import { presentOrganisation } from "../organisation/organisations.js";
import { presentUser, userShape } from "../users/users.js";
import { identify, identityProof } from "./identify.js";
import { endSession, startSession } from "./sessions.js";

const signInOptions = {
  method: "GET",
  url: "/auth/options",
  summary: "How this server signs people in",
  roles: PUBLIC,
  scope: callerScope,
  handler: ({ service }) => ({
    method: "local",
    demo: service.settings.mode === "demo",
  }),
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
  handler: (write) => endSession(write, write.session),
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

export default { routes: [signInOptions, signIn, signOut, readSelf] };
