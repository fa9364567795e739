import { Directory, Paths } from "expo-file-system";

/** Where expo-camera and expo-image-manipulator write. */
const PHOTO_FOLDERS = ["Camera", "ImageManipulator"];
const DOCUMENT_FOLDERS = ["Exports", "DocumentPicker", "Print"];

const deleteFolders = (names) => {
  for (const name of names) {
    const folder = new Directory(Paths.cache, name);
    if (folder.exists) folder.delete();
  }
};

export const deletePhotoFiles = () => deleteFolders(PHOTO_FOLDERS);

/** For app start: whatever a crash left behind. One stuck folder must not keep the app shut. */
export const deleteLeftoverFiles = () => {
  for (const name of [...PHOTO_FOLDERS, ...DOCUMENT_FOLDERS]) {
    try {
      deleteFolders([name]);
    } catch {
      // The next start tries again.
    }
  }
};
