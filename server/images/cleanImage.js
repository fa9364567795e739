import sharp from "sharp";
import { IMAGE_LONG_EDGE } from "@bedside/rules/forms/chart";
import { Refusal } from "@bedside/rules/refusals";

const MAX_MEGAPIXELS = 50;
const THUMBNAIL_EDGE = 320;

// Checked first, so that no other decoder (SVG, TIFF, PDF) ever sees an upload.
// eslint-disable-next-line no-control-regex
const PHOTO_SIGNATURE = /^(\xff\xd8\xff|\x89PNG\r\n\x1a\n|RIFF....WEBP)/s;

const fitting = (edge) => ({
  width: edge,
  height: edge,
  fit: "inside",
  withoutEnlargement: true,
});

const encodeAgain = async (upload) => {
  const { data, info } = await sharp(upload, {
    limitInputPixels: MAX_MEGAPIXELS * 1e6,
  })
    .autoOrient()
    .resize(fitting(IMAGE_LONG_EDGE))
    .flatten({ background: "white" })
    .jpeg({ quality: 90 })
    .toBuffer({ resolveWithObject: true });
  const thumbnail = await sharp(data)
    .resize(fitting(THUMBNAIL_EDGE))
    .jpeg()
    .toBuffer();
  return { photo: data, thumbnail, width: info.width, height: info.height };
};

/** An upload as an upright JPEG made from its pixels alone, so no metadata survives. */
export const cleanImage = async (upload) => {
  if (!PHOTO_SIGNATURE.test(upload.toString("latin1", 0, 12))) {
    throw Refusal.ofField("file", "Must be a JPEG, PNG or WebP image.");
  }
  try {
    return await encodeAgain(upload);
  } catch (error) {
    throw Refusal.ofField(
      "file",
      error.message.includes("pixel limit")
        ? `Use at most ${MAX_MEGAPIXELS} megapixels.`
        : "This image is damaged or cut short.",
    );
  }
};
