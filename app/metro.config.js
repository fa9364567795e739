const { getDefaultConfig } = require("expo/metro-config");
const buildPdfViewer = require("./pdfViewer/build");

buildPdfViewer();

const config = getDefaultConfig(__dirname);
// The web build serves its own barcode decoder instead of taking it from a CDN.
config.resolver.assetExts.push("wasm");

module.exports = config;
