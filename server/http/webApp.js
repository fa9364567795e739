import { fileURLToPath } from "node:url";
import serveStatic from "@fastify/static";

const WEB_BUILD = fileURLToPath(new URL("../../app/dist", import.meta.url));
const HASHED_FILE = /[\\/](_expo|assets)[\\/]/;

export const securityHeaders = {
  contentSecurityPolicy: {
    directives: {
      // The barcode decoder is WebAssembly.
      scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
      styleSrc: ["'self'", "'unsafe-inline'"],
      fontSrc: ["'self'", "data:"],
      imgSrc: ["'self'", "data:", "blob:"],
      frameSrc: ["'self'", "blob:"],
      workerSrc: ["'self'", "blob:"],
      // A trial runs on plain HTTP.
      upgradeInsecureRequests: null,
    },
  },
};

export const serveWebApp = (app) =>
  app.register(serveStatic, {
    root: WEB_BUILD,
    suppressWarning: true,
    preCompressed: true,
    cacheControl: false,
    setHeaders: (response, file) =>
      response.setHeader(
        "cache-control",
        HASHED_FILE.test(file) ? "max-age=31536000, immutable" : "no-cache",
      ),
  });
