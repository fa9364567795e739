import { toBase64 } from "../utils/base64";
import api from "./api";

export const TRANSFER_TIMEOUT_MS = 60_000;

/** A stored file as base64. The app never hands a URL to an image view, which might cache it. */
export const downloadFile = async (path) => {
  try {
    const content = await api.get(path, {
      responseType: "arraybuffer",
      timeout: TRANSFER_TIMEOUT_MS,
    });
    return toBase64(new Uint8Array(content));
  } catch (error) {
    // A refusal's body arrives as bytes too.
    if ([403, 404].includes(error.status))
      error.message = "This file is no longer available to you.";
    throw error;
  }
};
