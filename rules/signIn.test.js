import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { isPrivateChannel, readServerAddress } from "./signIn.js";

const SEEDED = { seed: 7 };

test("a server address is read as people type it", () => {
  for (const [typed, origin] of [
    [" Bedside.Hospital.test/ ", "https://bedside.hospital.test"],
    ["HTTP://127.0.0.1:4000/#secret=x", "http://127.0.0.1:4000"],
    ["http://[::1]:4000", "http://[::1]:4000"],
    ["", null],
    ["ftp://hospital.test", null],
    ["https://nurse@hospital.test", null],
    ["hospital .test", null],
  ]) {
    assert.equal(readServerAddress(typed), origin);
  }
});

test("reading an address twice changes nothing", () => {
  const typed = fc.oneof(fc.domain(), fc.webUrl(), fc.string());
  fc.assert(
    fc.property(typed, (text) => {
      const origin = readServerAddress(text);
      return origin === null || readServerAddress(origin) === origin;
    }),
    SEEDED,
  );
});

test("plain HTTP is private on loopback only, whatever a name starts with", () => {
  assert.ok(isPrivateChannel("http://localhost:4000"));
  assert.ok(isPrivateChannel("http://127.0.0.1"));
  const prefix = fc.constantFrom("", "localhost.", "127.0.0.1.", "127.0.0.1@");
  fc.assert(
    fc.property(
      prefix,
      fc.domain(),
      (start, domain) =>
        isPrivateChannel(`https://${domain}`) &&
        !isPrivateChannel(`http://${start}${domain}`),
    ),
    SEEDED,
  );
});
