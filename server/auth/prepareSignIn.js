import { isPrivateChannel } from "@bedside/rules/signIn";
import { StartupError } from "../cli/StartupError.js";
import { ownRows, updateVersioned } from "../db/rows.js";
import { ensureLocalOrganisation } from "../organisation/organisations.js";
import { adminIds } from "../users/staff.js";
import { wasNamedByInit } from "./init.js";
import {
  LOCAL_SUBJECTS,
  hasUsedSingleSignOn,
  isLoopback,
} from "./localSignIn.js";
import { endSessions } from "./sessions.js";

const oidcFromEnvironment = () => {
  const [issuer, clientId, clientSecret, subjectClaim] = [
    "ISSUER",
    "CLIENT_ID",
    "CLIENT_SECRET",
    "SUBJECT_CLAIM",
  ].map((name) => process.env[`OIDC_${name}`]?.trim() || undefined);
  if (!issuer && !clientId) return null;
  if (!issuer || !clientId) {
    throw new StartupError("Set both OIDC_ISSUER and OIDC_CLIENT_ID.");
  }
  if (!URL.canParse(issuer) || !isPrivateChannel(new URL(issuer).origin)) {
    throw new StartupError("OIDC_ISSUER must be an https:// address.");
  }
  return { issuer, clientId, clientSecret, subjectClaim };
};

/** Nobody proved who they were, and the provider may have an "admin" of its own. */
const retireLocalSignIn = async (write) => {
  const users = await ownRows(write, "users").selectAll().execute();
  for (const before of users) {
    await endSessions(write, before);
    const builtIn = LOCAL_SUBJECTS.includes(before.authSubject);
    if (!builtIn || (await wasNamedByInit(write.db, before))) continue;
    const user = await updateVersioned(write, "users", before.id, {
      active: false,
    });
    write.audit("user.retire", "User", user);
    await write.emit("userChanged", { before, user });
  }
};

const turnOnSingleSignOn = async (service) => {
  const { db, clock, log } = service;
  const organisations = await db
    .selectFrom("organisations")
    .selectAll()
    .execute();
  if (!(await hasUsedSingleSignOn(db))) {
    for (const organisation of organisations) {
      await service.write({ organisation }, retireLocalSignIn);
    }
    await db
      .insertInto("singleSignOn")
      .values({ since: clock.now() })
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  }
  const orgId = organisations[0]?.id;
  if (!orgId || (await adminIds({ db, orgId })).length === 0) {
    log.warn(
      "There is no administrator. Run: bedside init --organisation NAME --admin SUBJECT",
    );
  }
};

export const prepareSignIn = async (service) => {
  const { settings } = service;
  const { mode, host } = settings;
  if (mode === "serve") settings.oidc ??= oidcFromEnvironment();
  if (settings.oidc) return turnOnSingleSignOn(service);
  if (await hasUsedSingleSignOn(service.db)) {
    throw new StartupError(
      "This database uses single sign-on, so local sign-in is refused. Set OIDC_ISSUER and OIDC_CLIENT_ID.",
    );
  }
  if (mode !== "demo" && !isLoopback(host)) {
    throw new StartupError(
      `Refusing --host ${host} without single sign-on. Set OIDC_ISSUER and OIDC_CLIENT_ID, or try "bedside demo".`,
    );
  }
  await ensureLocalOrganisation(service);
};
