import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  utf8ToBytes,
} from "@noble/ciphers/utils.js";

// Secrets are sealed with a key that the browser will use but never hand over. The demo on
// plain HTTP has no such key, and keeps them in memory.

const IV_BYTES = 12;
const inMemory = new Map();

const settled = (request) =>
  new Promise((resolve, reject) => {
    request.onsuccess = () => resolve(request.result);
    request.onerror = () => reject(request.error);
  });

const loadKey = async () => {
  const fresh = await crypto.subtle.generateKey(
    { name: "AES-GCM", length: 256 },
    false,
    ["encrypt", "decrypt"],
  );
  const opening = indexedDB.open("bedside");
  opening.onupgradeneeded = () =>
    opening.result.createObjectStore("keys").add(fresh, "secrets");
  const database = await settled(opening);
  return settled(
    database.transaction("keys").objectStore("keys").get("secrets"),
  );
};

const sealingKey = loadKey().catch(() => null);

const cipher = (iv) => ({ name: "AES-GCM", iv });

export const readSecret = async (name) => {
  const key = await sealingKey;
  if (!key) return inMemory.get(name) ?? null;
  const stored = sessionStorage.getItem(name) ?? localStorage.getItem(name);
  if (!stored) return null;
  const [iv, sealed] = stored.split(".").map(hexToBytes);
  return crypto.subtle.decrypt(cipher(iv), key, sealed).then(
    (plain) => bytesToUtf8(new Uint8Array(plain)),
    () => null,
  );
};

/** A secret belongs to one tab and goes when it closes, unless it is `lasting`. */
export const writeSecret = async (name, value, { lasting } = {}) => {
  const key = await sealingKey;
  if (!key) return void inMemory.set(name, value);
  const iv = crypto.getRandomValues(new Uint8Array(IV_BYTES));
  const sealed = await crypto.subtle.encrypt(
    cipher(iv),
    key,
    utf8ToBytes(value),
  );
  (lasting ? localStorage : sessionStorage).setItem(
    name,
    [iv, new Uint8Array(sealed)].map(bytesToHex).join("."),
  );
};

export const deleteSecret = async (name) => {
  inMemory.delete(name);
  sessionStorage.removeItem(name);
  localStorage.removeItem(name);
};
