import { timingSafeEqual } from "node:crypto";
import { BlockList, isIP } from "node:net";
import { Refusal } from "@bedside/rules/refusals";
import { hashToken } from "./sessions.js";

export const LOCAL_SUBJECTS = [
  "admin",
  "clinician",
  "cosigner",
  "phlebotomist",
];

const FORWARDING_HEADER = /^(forwarded|via|x-forwarded-.*|x-real-ip)$/;

const loopback = new BlockList();
loopback.addSubnet("127.0.0.0", 8);
loopback.addAddress("::1", "ipv6");

export const isLoopback = (host) => {
  const address = host.replace(/^\[|\]$/g, "");
  const version = isIP(address);
  return version
    ? loopback.check(address, `ipv${version}`)
    : address.toLowerCase() === "localhost";
};

const isLocalCaller = ({ socket, headers }) =>
  isLoopback(socket.remoteAddress ?? "") &&
  isLoopback((headers.host ?? "").replace(/:\d+$/, "")) &&
  !Object.keys(headers).some((name) => FORWARDING_HEADER.test(name));

const sameSecret = (given, secret) =>
  timingSafeEqual(
    ...[given, secret].map((text) => Buffer.from(hashToken(text))),
  );

export const hasUsedSingleSignOn = async (db) =>
  Boolean(await db.selectFrom("singleSignOn").selectAll().executeTakeFirst());

/** The subject of a local stand-in sign-in, which proves nothing but where the caller sits. */
export const localSubject = async ({ service, db, request }, proof) => {
  const { mode, localSecret } = service.settings;
  // Asked each time, because another process may have turned it on.
  if (await hasUsedSingleSignOn(db)) {
    throw new Refusal("access", "Use your organisation's single sign-on.");
  }
  if (mode !== "demo" && !isLocalCaller(request)) {
    throw new Refusal(
      "access",
      "Local sign-in works only on the server's own machine.",
    );
  }
  // A proxy can pass for a local caller, so real data also needs the secret.
  if (mode === "serve" && !sameSecret(proof.secret ?? "", localSecret)) {
    throw new Refusal(
      "access",
      "Open the link that the server printed when it started.",
    );
  }
  return proof.standIn;
};
