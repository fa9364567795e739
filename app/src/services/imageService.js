import { fromBase64 } from "../utils/base64";
import api, { getAllPages } from "./api";
import { TRANSFER_TIMEOUT_MS } from "./fileService";

export const imagesQuery = (patientId) => ({
  queryKey: ["images", patientId],
  queryFn: () => getAllPages(`/patients/${patientId}/images`),
});

export const imagePath = (image, size) => `/images/${image.id}/${size}`;

// Written out, because a phone's FormData can only send a file that is on disk.
const multipartBody = (boundary, caption, jpeg) => {
  const part = (headers) =>
    `--${boundary}\r\nContent-Disposition: form-data; ${headers}\r\n\r\n`;
  const encoder = new TextEncoder();
  const head = encoder.encode(
    `${part('name="caption"')}${caption}\r\n` +
      part('name="file"; filename="photo.jpg"\r\nContent-Type: image/jpeg'),
  );
  const tail = encoder.encode(`\r\n--${boundary}--\r\n`);
  const body = new Uint8Array(head.length + jpeg.length + tail.length);
  body.set(head);
  body.set(jpeg, head.length);
  body.set(tail, head.length + jpeg.length);
  return body.buffer;
};

/** The photo's key makes a retry safe, though the first try may have arrived. */
export const uploadPhoto = async (patientId, { base64, key }, caption) => {
  try {
    return await api.post(
      `/patients/${patientId}/images`,
      multipartBody(key, caption ?? "", fromBase64(base64)),
      {
        timeout: TRANSFER_TIMEOUT_MS,
        headers: {
          "Content-Type": `multipart/form-data; boundary=${key}`,
          "Idempotency-Key": key,
        },
      },
    );
  } catch (error) {
    if (error.check !== "idempotency") throw error;
    throw new Error("This photo was already saved, with its earlier caption.");
  }
};
