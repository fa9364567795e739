import bwipjs from "bwip-js";

/** Runs in the page: the camera becomes a canvas, on which `holdUp` paints a picture. */
export const installCamera = () => {
  const canvas = document.createElement("canvas");
  const context = canvas.getContext("2d");
  let picture = null;
  const paint = () => {
    canvas.width = picture?.width ?? 640;
    canvas.height = picture?.height ?? 480;
    if (picture) context.drawImage(picture, 0, 0);
    else context.fillRect(0, 0, canvas.width, canvas.height);
  };
  paint();
  setInterval(paint, 100);
  if (navigator.mediaDevices) {
    navigator.mediaDevices.getUserMedia = async () => canvas.captureStream(10);
  }
  window.holdUp = async (bytes) => {
    picture =
      bytes && (await createImageBitmap(new Blob([new Uint8Array(bytes)])));
  };
};

/** A PNG of a real barcode. `symbology` is a bwip-js name, such as "gs1datamatrix". */
export const drawBarcode = (text, symbology = "code128") =>
  bwipjs.toBuffer({
    bcid: symbology,
    text,
    scale: 3,
    padding: 12,
    backgroundcolor: "FFFFFF",
  });
