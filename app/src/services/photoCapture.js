import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { IMAGE_LONG_EDGE } from "@bedside/rules/forms/chart";
import { randomId } from "../utils/randomId";
import { deletePhotoFiles } from "./temporaryFiles";

const JPEG_QUALITY = 0.85;

/** Takes a photo as `{base64, key}`. It is in memory only: its files are gone before it is shown. */
export const takePhoto = async (camera) => {
  let picture, editor, image, saved;
  try {
    // A phone answers with a reference, which spares the full-size file; a browser, with a URI.
    picture = await camera.takePictureAsync({
      pictureRef: true,
      shutterSound: false,
    });
    editor = ImageManipulator.manipulate(picture.uri ?? picture);
    if (Math.max(picture.width, picture.height) > IMAGE_LONG_EDGE) {
      editor.resize({
        [picture.width > picture.height ? "width" : "height"]: IMAGE_LONG_EDGE,
      });
    }
    image = await editor.renderAsync();
    saved = await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
      base64: true,
    });
    return { base64: saved.base64, key: randomId() };
  } finally {
    deletePhotoFiles([image?.uri, saved?.uri]);
    [picture, editor, image].forEach((held) => held?.release?.());
  }
};
