// Safari starts reading the file some time after the click.
const KEEP_MS = 10_000;

export const saveFile = async ({ name, mimeType, content }) => {
  const href = URL.createObjectURL(new Blob([content], { type: mimeType }));
  Object.assign(document.createElement("a"), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), KEEP_MS);
};
