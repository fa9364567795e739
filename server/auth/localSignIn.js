import { timingSafeEqual } from "node:crypto";
import { BlockList, isIP } from "node:net";
import { Refusal } from "@bedside/rules/refusals";
import { hashToken } from "./sessions.js";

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

/** The subject of a local stand-in sign-in, which proves nothing but where the caller sits. */
export const localSubject = ({ mode, localSecret }, request, proof) => {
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
