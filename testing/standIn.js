import { after } from "node:test";
import { startTestServer } from "./server.js";

/** A stand-in server that lasts for the test file, or for the test that calls this. */
export const standIn = async (settings) => {
  const server = await startTestServer(settings);
  after(server.stop);
  return server;
};
