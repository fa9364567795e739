import bwipjs from "bwip-js";

/** Runs in the page: the camera becomes a canvas, on which `holdUp` paints a picture. */
export const installCamera = () => {
  const canvas = Object.assign(document.createElement("canvas"), {
    width: 960,
    height: 720,
  });
  const context = canvas.getContext("2d");
  let picture = null;
  setInterval(() => {
    context.fillStyle = picture ? "#fff" : "#222";
    context.fillRect(0, 0, canvas.width, canvas.height);
    if (!picture) return;
    const scale = Math.min(
      1,
      canvas.width / picture.width,
      canvas.height / picture.height,
    );
    const [width, height] = [picture.width * scale, picture.height * scale];
    context.drawImage(
      picture,
      (canvas.width - width) >> 1,
      (canvas.height - height) >> 1,
      width,
      height,
    );
  }, 100);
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
