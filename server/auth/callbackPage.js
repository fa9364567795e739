import { createHash } from "node:crypto";
import { CALLBACK_CHANNEL, WEB_CALLBACK_PATH } from "@bedside/rules/signIn";
import { PUBLIC } from "../http/roles.js";
import { callerScope } from "../http/scopes.js";

const SCRIPT = `
new BroadcastChannel("${CALLBACK_CHANNEL}").postMessage(location.search);
history.replaceState(null, "", location.pathname);
close();
`;

const PAGE = `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width">
<title>Bedside</title>
<p>Close this window to go back to Bedside.</p>
<script>${SCRIPT}</script>
</html>`;

const POLICY = `default-src 'none'; script-src 'sha256-${createHash("sha256").update(SCRIPT).digest("base64")}'`;

/** The web app signs in through a second window, so that its own keeps a half-filled form. */
export const callbackPage = {
  method: "GET",
  url: WEB_CALLBACK_PATH,
  summary: "Hands the identity provider's result to the web app",
  roles: PUBLIC,
  scope: callerScope,
  handler: ({ reply }) => {
    reply.type("text/html").header("content-security-policy", POLICY);
    return PAGE;
  },
};
