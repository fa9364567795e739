const { mkdirSync, readFileSync, writeFileSync } = require("node:fs");
const path = require("node:path");

const PDFJS = path.dirname(require.resolve("pdfjs-dist/package.json"));

// Symbols such as µ and ≥, and the decoders that scanned pages need.
const RESOURCES = [
  "standard_fonts/FoxitSymbol.pfb",
  "standard_fonts/FoxitDingbats.pfb",
  "wasm/jbig2.wasm",
  "wasm/openjpeg.wasm",
];

const NO_NETWORK = `<meta http-equiv="Content-Security-Policy" content="default-src 'none'; script-src 'unsafe-inline' 'wasm-unsafe-eval'; style-src 'unsafe-inline'; font-src data:; img-src data: blob:">`;

const read = (folder, file, encoding = "utf8") =>
  readFileSync(path.join(folder, file), encoding);

const write = (file, content) => {
  const target = path.join(__dirname, file);
  mkdirSync(path.dirname(target), { recursive: true });
  writeFileSync(target, content);
};

const readScripts = () => {
  const resources = RESOURCES.map((file) => [
    path.basename(file),
    read(PDFJS, file, "base64"),
  ]);
  return Object.entries({
    // Loaded into the page, since a page made from a string cannot start a worker.
    "pdf.worker.js": read(PDFJS, "legacy/build/pdf.worker.min.mjs"),
    "pdf.js": read(PDFJS, "legacy/build/pdf.min.mjs"),
    "resources.js": `window.pdfResources = ${JSON.stringify(Object.fromEntries(resources))};`,
    "viewer.js": read(__dirname, "viewer.js"),
  });
};

/**
 * Makes the PDF viewer's page twice from the same scripts: as files that the web build serves,
 * and as one string for a phone's WebView. Metro runs this when it starts.
 */
module.exports = () => {
  const scripts = readScripts();
  const page = (head) =>
    read(__dirname, "viewer.html").replace(
      "</head>",
      () => `${head.join("")}</head>`,
    );
  for (const [file, source] of scripts) write(`../public/pdf/${file}`, source);
  write(
    "../public/pdf/viewer.html",
    page(
      scripts.map(([file]) => `<script type="module" src="${file}"></script>`),
    ),
  );
  const inlined = scripts.map(
    ([, source]) => `<script type="module">${source}</script>`,
  );
  write(
    "dist/page.json",
    JSON.stringify({ html: page([NO_NETWORK, ...inlined]) }),
  );
};
