// A browser writes no files. It holds a photo in memory for as long as its blob URL lives.
export const deletePhotoFiles = (uris) =>
  uris.filter(Boolean).forEach((uri) => URL.revokeObjectURL(uri));

export const deleteLeftoverFiles = () => {};
