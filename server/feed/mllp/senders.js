import fs from "node:fs";
import net from "node:net";
import { isLoopback } from "../../auth/localSignIn.js";
import { StartupError } from "../../cli/StartupError.js";

const TLS_FILES = {
  cert: "BEDSIDE_MLLP_CERT",
  key: "BEDSIDE_MLLP_KEY",
  ca: "BEDSIDE_MLLP_CLIENT_CA",
};

const familyOf = (address) => `ipv${net.isIP(address)}`;

const allowList = (text) => {
  const list = new net.BlockList();
  for (const entry of text.split(/[\s,;]+/).filter(Boolean)) {
    const [, address, bits] = /^([^/]*)(?:\/([1-9]\d*))?$/.exec(entry) ?? [];
    try {
      if (bits) list.addSubnet(address, Number(bits), familyOf(address));
      else list.addAddress(address, familyOf(address));
    } catch {
      throw new StartupError(
        `BEDSIDE_MLLP_ALLOW: "${entry}" is not an IP address or a range such as 10.2.0.0/24.`,
      );
    }
  }
  return (address) =>
    Boolean(address) && list.check(address, familyOf(address));
};

const tlsOptions = (env) => {
  const names = Object.values(TLS_FILES);
  if (!names.some((name) => env[name])) return null;
  if (!names.every((name) => env[name])) {
    throw new StartupError(`Client certificates need ${names.join(", ")}.`);
  }
  const files = Object.entries(TLS_FILES).map(([option, name]) => [
    option,
    fs.readFileSync(env[name]),
  ]);
  return {
    ...Object.fromEntries(files),
    requestCert: true,
    rejectUnauthorized: true,
  };
};

/** Who may send, as `{tls, allows(address)}`. MLLP has no sign-in of its own. */
export const senderRules = (host, env) => {
  const tls = tlsOptions(env);
  const allowed = env.BEDSIDE_MLLP_ALLOW?.trim();
  if (!tls && !allowed && !isLoopback(host)) {
    throw new StartupError(
      `Refusing --mllp-port on ${host} to any sender. List senders in BEDSIDE_MLLP_ALLOW, or set ${Object.values(TLS_FILES).join(", ")}.`,
    );
  }
  return { tls, allows: allowed ? allowList(allowed) : () => true };
};
