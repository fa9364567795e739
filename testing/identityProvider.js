import { generateKeyPairSync } from "node:crypto";
import { once } from "node:events";
import http from "node:http";
import { text } from "node:stream/consumers";
import Provider from "oidc-provider";
import { PHONE_CALLBACK, WEB_CALLBACK_PATH } from "@bedside/rules/signIn";

const CLIENT_ID = "bedside";
const LOGIN_PATH = "/interaction/";
const LOGIN_PAGE = `<!doctype html><title>Hospital login</title>
<form method="post"><label>Staff number <input name="subject"></label><button>Log in</button></form>`;

export const newSigningKey = () =>
  generateKeyPairSync("rsa", { modulusLength: 2048 }).privateKey;

const createProvider = (issuer, signingKey) =>
  new Provider(issuer, {
    clients: [
      {
        client_id: CLIENT_ID,
        application_type: "native",
        token_endpoint_auth_method: "none",
        // A native client's loopback address may have any port.
        redirect_uris: [PHONE_CALLBACK, `http://127.0.0.1${WEB_CALLBACK_PATH}`],
        require_auth_time: true,
      },
    ],
    jwks: { keys: [signingKey.export({ format: "jwk" })] },
    cookies: { keys: ["only for tests"] },
    features: { devInteractions: { enabled: false } },
    findAccount: (_, sub) => ({ accountId: sub, claims: () => ({ sub }) }),
    ttl: Object.fromEntries(
      ["AccessToken", "Grant", "IdToken", "Interaction", "Session"].map(
        (kind) => [kind, 600],
      ),
    ),
  });

/** Believes whoever is typed in, and asks for no consent. */
const interact = async (provider, request, response) => {
  const { prompt, session } = await provider.interactionDetails(
    request,
    response,
  );
  if (prompt.name === "login" && request.method === "GET") {
    return response.setHeader("content-type", "text/html").end(LOGIN_PAGE);
  }
  const typed = new URLSearchParams(await text(request)).get("subject");
  const accountId = typed ?? session.accountId;
  const grant = new provider.Grant({ accountId, clientId: CLIENT_ID });
  grant.addOIDCScope("openid profile");
  return provider.interactionFinished(request, response, {
    ...(typed && { login: { accountId } }),
    consent: { grantId: await grant.save() },
  });
};

/**
 * A real OpenID Connect provider on loopback. `settings` is the server's `oidc` setting.
 * Setting `rewriteIdToken` makes it a faulty one.
 */
export const startIdentityProvider = async () => {
  const listener = http.createServer().listen(0, "127.0.0.1");
  await once(listener, "listening");
  const issuer = `http://127.0.0.1:${listener.address().port}`;
  const handle = {
    settings: { issuer, clientId: CLIENT_ID },
    signingKey: newSigningKey(),
    rewriteIdToken: null,
    stop: () => listener.close().closeAllConnections(),
  };
  const provider = createProvider(issuer, handle.signingKey);
  provider.use(async (context, next) => {
    await next();
    if (handle.rewriteIdToken && context.body?.id_token) {
      context.body.id_token = handle.rewriteIdToken(context.body.id_token);
    }
  });
  const serve = provider.callback();
  listener.on("request", (request, response) =>
    request.url.startsWith(LOGIN_PATH)
      ? interact(provider, request, response)
      : serve(request, response),
  );
  return handle;
};

/** Follows an authorisation URL as a browser would, and returns the query that it ends with. */
export const logIn = async (url, subject, cookies = new Map()) => {
  const { origin } = new URL(url);
  let next = new URL(url);
  while (next.origin === origin) {
    const response = await fetch(next, {
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; ") },
      ...(subject &&
        next.pathname.startsWith(LOGIN_PATH) && {
          method: "POST",
          body: new URLSearchParams({ subject }),
        }),
    });
    for (const cookie of response.headers.getSetCookie()) {
      cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
    }
    const location = response.headers.get("location");
    if (!location) throw new Error(`Stopped at: ${await response.text()}`);
    next = new URL(location, origin);
  }
  return next.search;
};
