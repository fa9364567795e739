import assert from "node:assert/strict";
import fs from "node:fs";
import { describe, mock, test } from "node:test";
import {
  runCommand,
  scratchFolder,
  spawnServer,
} from "../../testing/command.js";
import { openDatabase } from "./database.js";

describe("a data folder", () => {
  const data = scratchFolder();
  let server;
  let units;

  test("is refused to a second process, as a taken port is, in one line", async () => {
    server = await spawnServer(["serve", "--data", data]);
    const { port } = new URL(server.url);
    const [locked, taken] = await Promise.all([
      runCommand(["serve", "--data", data, "--port", "0"]),
      runCommand(["stand-in", "--port", port]),
    ]);
    assert.match(locked.stderr, /^Another bedside process is using [^\n]+\n$/);
    assert.match(
      taken.stderr,
      /^Port \d+ on 127.0.0.1 is already in use[^\n]+\n$/,
    );
    assert.deepEqual([locked.exitCode, taken.exitCode], [1, 1]);
  });

  test("keeps every answered write through kill -9, and its lock is not left stuck", async () => {
    const admin = await server.signIn("admin");
    units = await Promise.all(
      ["A", "B", "C"].map((name) => admin.post("/units", { name })),
    );
    await server.stop("SIGKILL");
    server = await spawnServer(["serve", "--data", data]);
    const { body } = await server.send("GET", "/units", {
      token: admin.token,
    });
    await server.stop();
    assert.deepEqual(body.items, units);
  });

  test("is synced to disk at each commit, and refuses an older program", async () => {
    const { db, close } = await openDatabase({ directory: data });
    const fsync = mock.method(fs, "fsyncSync");
    for (const name of ["97-later", "98-later", "99-later"]) {
      const before = fsync.mock.callCount();
      await db
        .insertInto("kysely_migration")
        .values({ name, timestamp: "2100-01-01" })
        .execute();
      assert.ok(fsync.mock.callCount() > before);
    }
    await close();
    await assert.rejects(openDatabase({ directory: data }), /newer release/);
  });
});
