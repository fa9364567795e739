import { createHmac } from "node:crypto";
import * as oidc from "openid-client";
import { Refusal } from "@bedside/rules/refusals";
import { MINUTE, SECOND, later } from "@bedside/rules/time";
import { periodicTimer } from "../service/timers.js";
import { hashToken } from "./sessions.js";

const ATTEMPT_LIFETIME = 10 * MINUTE;
// The app gives up after 10 s, and must hear why.
const PROVIDER_TIMEOUT_SECONDS = 4;
// An ID token's times are whole seconds.
const ROUNDING = 2 * SECOND;

const notConfirmed = () =>
  new Refusal("session", "Sign-in could not be confirmed. Try again.");

const derive = (verifier, purpose) =>
  createHmac("sha256", verifier).update(purpose).digest("base64url");

const discover = ({ issuer, clientId, clientSecret }) =>
  oidc.discovery(
    new URL(issuer),
    clientId,
    { require_auth_time: true },
    clientSecret ? oidc.ClientSecretBasic(clientSecret) : oidc.None(),
    {
      timeout: PROVIDER_TIMEOUT_SECONDS,
      execute: [
        // Without this, the library trusts TLS and skips the ID token's signature.
        oidc.enableNonRepudiationChecks,
        // Start-up allows plain HTTP on loopback only.
        ...(issuer.startsWith("http:") ? [oidc.allowInsecureRequests] : []),
      ],
    },
  );

const logProblem = ({ log }, error) =>
  log.warn(
    { err: error, oauthError: error.error, claim: error.cause?.cause?.claim },
    "single sign-on failed",
  );

/** Discovered at first use, so that the provider being down cannot stop the server starting. */
const providerOf = (service) =>
  (service.identityProvider ??= discover(service.settings.oidc).catch(
    (error) => {
      service.identityProvider = null;
      logProblem(service, error);
      throw new Refusal(
        "state",
        "Your organisation's sign-in service did not answer. Try again, then tell your IT department.",
      );
    },
  ));

/** Where to send the browser. Only the holder of `verifier` can use what comes back. */
export const beginAttempt = async ({ service, db, now }, redirectUri) => {
  if (!service.settings.oidc) {
    throw new Refusal("state", "This server has no single sign-on.");
  }
  const provider = await providerOf(service);
  const verifier = oidc.randomPKCECodeVerifier();
  await db
    .insertInto("signInAttempts")
    .values({ verifierHash: hashToken(verifier), redirectUri, startedAt: now })
    .execute();
  const url = oidc.buildAuthorizationUrl(provider, {
    redirect_uri: redirectUri,
    scope: "openid profile",
    code_challenge: await oidc.calculatePKCECodeChallenge(verifier),
    code_challenge_method: "S256",
    state: derive(verifier, "state"),
    nonce: derive(verifier, "nonce"),
    // Phones are shared, so the provider's cookie may be the last person's.
    prompt: "login",
    max_age: "0",
  });
  return { url: url.href, verifier };
};

const useUpAttempt = ({ db, clock }, verifier) =>
  db
    .deleteFrom("signInAttempts")
    .where("verifierHash", "=", hashToken(verifier))
    .where("startedAt", ">", later(clock.now(), -ATTEMPT_LIFETIME))
    .returningAll()
    .executeTakeFirst();

/** The subject that the provider vouches for. `result` is the query of its redirect. */
export const providerSubject = async (service, { verifier, result }) => {
  const attempt = await useUpAttempt(service, verifier);
  if (!attempt) throw notConfirmed();
  const callback = new URL(attempt.redirectUri);
  callback.search = result;
  const tokens = await oidc
    .authorizationCodeGrant(await providerOf(service), callback, {
      pkceCodeVerifier: verifier,
      expectedState: derive(verifier, "state"),
      expectedNonce: derive(verifier, "nonce"),
    })
    .catch((error) => {
      logProblem(service, error);
      throw notConfirmed();
    });

  // Two durations, each by one clock, so that the clocks need not agree.
  const claims = tokens.claims();
  const sinceLogin = (claims.iat - claims.auth_time) * SECOND;
  const sinceStart = service.clock.now() - attempt.startedAt;
  if (!(sinceLogin <= sinceStart + ROUNDING)) {
    throw new Refusal(
      "session",
      "That was an earlier login. Try again, and enter your own details.",
    );
  }
  const subject = claims[service.settings.oidc.subjectClaim ?? "sub"];
  if (typeof subject === "string") return subject;
  service.log.warn("the ID token lacks the claim in OIDC_SUBJECT_CLAIM");
  throw notConfirmed();
};

export const forgetOldAttempts = periodicTimer(MINUTE, ({ db }, now) =>
  db
    .deleteFrom("signInAttempts")
    .where("startedAt", "<", later(now, -ATTEMPT_LIFETIME))
    .execute(),
);
