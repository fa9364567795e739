import { Asset } from "expo-asset";
import wasmFile from "zxing-wasm/reader/zxing_reader.wasm";

const FORMATS = [
  "Code128",
  "Code39",
  "DataMatrix",
  "QRCode",
  "Aztec",
  "PDF417",
  "EANUPC",
  "ITF",
  "DataBar",
];

let loading;

const load = async () => {
  const zxing = await import("zxing-wasm/reader");
  const locateFile = () => Asset.fromModule(wasmFile).uri;
  await zxing.prepareZXingModule({
    overrides: { locateFile },
    fireImmediately: true,
  });
  return zxing;
};

const pixelsOf = (frame) => {
  const canvas = new OffscreenCanvas(frame.width, frame.height);
  const context = canvas.getContext("2d", { willReadFrequently: true });
  context.drawImage(frame, 0, 0);
  return context.getImageData(0, 0, frame.width, frame.height);
};

/**
 * expo-camera asks `BarcodeDetector`, or else loads a decoder from a CDN. This one is served
 * with the app, reads DataBar too, and keeps GS1 separators as they are.
 */
class LocalDetector {
  async detect(frame) {
    const { readBarcodes } = await loading;
    const found = await readBarcodes(pixelsOf(frame), {
      formats: FORMATS,
      textMode: "Plain",
    });
    return found.map(({ text, format }) => ({
      rawValue: text,
      format,
      boundingBox: new DOMRectReadOnly(),
    }));
  }
}

export const prepareDecoder = () => {
  globalThis.BarcodeDetector = LocalDetector;
  loading ??= load().catch(() => {
    loading = null;
  });
};
