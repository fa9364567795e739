import { openAuthSessionAsync } from "expo-web-browser";
import { PHONE_CALLBACK } from "@bedside/rules/signIn";

/**
 * Shows the identity provider's login. `begin(redirectUri)` gives `{url, verifier}`.
 * Resolves with `{verifier, result}`, or with null if the person gave up.
 */
export const visitProvider = async (begin) => {
  const { url, verifier } = await begin(PHONE_CALLBACK);
  const visit = await openAuthSessionAsync(url, PHONE_CALLBACK, {
    // On iOS, the provider's cookie then never outlives the visit.
    preferEphemeralSession: true,
  });
  return visit.type === "success"
    ? { verifier, result: new URL(visit.url).search }
    : null;
};
