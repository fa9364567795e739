import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** Hands text or bytes to the share sheet as a file, and deletes it when the sheet closes. */
export const saveFile = async ({ name, mimeType, content }) => {
  const folder = new Directory(Paths.cache, "Exports");
  folder.create({ idempotent: true });
  try {
    const file = new File(folder, name);
    file.write(content);
    await shareAsync(file.uri, { mimeType, dialogTitle: name });
  } finally {
    if (folder.exists) folder.delete();
  }
};
