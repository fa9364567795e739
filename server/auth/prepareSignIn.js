import { StartupError } from "../cli/StartupError.js";
import { ensureLocalOrganisation } from "../organisation/organisations.js";
import { isLoopback } from "./localSignIn.js";

export const prepareSignIn = async (service) => {
  const { mode, host } = service.settings;
  if (mode !== "demo" && !isLoopback(host)) {
    throw new StartupError(
      `Refusing --host ${host} without single sign-on. Set OIDC_ISSUER and OIDC_CLIENT_ID, or try "bedside demo".`,
    );
  }
  await ensureLocalOrganisation(service);
};
