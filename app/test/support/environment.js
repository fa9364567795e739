const { fork } = require("node:child_process");
const { once } = require("node:events");
const path = require("node:path");

const ReactNativeEnvironment = require(
  require("jest-expo/jest-preset").testEnvironment,
);

const SERVER = path.join(__dirname, "../../../testing/serverProcess.js");

/** Gives each test file its own real server, and Node's network in place of the preset's mocks. */
module.exports = class extends ReactNativeEnvironment {
  async setup() {
    await super.setup();
    this.server = fork(SERVER, { execArgv: [] });
    const [serverUrl] = await once(this.server, "message");
    this.global.nodeNetwork = {
      fetch,
      Request,
      Response,
      Headers,
      FormData,
      Blob,
      AbortController,
      WebSocket: require("ws"),
    };
    this.global.serverUrl = serverUrl;
  }

  async teardown() {
    this.server.disconnect();
    await once(this.server, "exit");
    await super.teardown();
  }
};
