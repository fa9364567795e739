import * as SecureStore from "expo-secure-store";

// Never in a backup, and readable behind the phone's own lock, when a push may arrive.
const OPTIONS = {
  keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
};

export const readSecret = (key) => SecureStore.getItemAsync(key, OPTIONS);
export const writeSecret = (key, value) =>
  SecureStore.setItemAsync(key, value, OPTIONS);
export const deleteSecret = (key) => SecureStore.deleteItemAsync(key, OPTIONS);
