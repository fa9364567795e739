// A stand-in for a parent process that cannot load the server itself, such as Jest.
import { startTestServer } from "./server.js";

const server = await startTestServer();
process.send(server.url);
process.once("disconnect", () => server.stop().then(() => process.exit(0)));
