const CHUNK_BYTES = 8192;

export const toBase64 = (bytes) => {
  let binary = "";
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    binary += String.fromCharCode(
      ...bytes.subarray(start, start + CHUNK_BYTES),
    );
  }
  return btoa(binary);
};

export const fromBase64 = (base64) =>
  Uint8Array.from(atob(base64), (byte) => byte.charCodeAt(0));

export const jpegSource = (base64) => ({
  uri: `data:image/jpeg;base64,${base64}`,
});
