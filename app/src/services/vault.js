import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import {
  bytesToHex,
  bytesToUtf8,
  hexToBytes,
  utf8ToBytes,
} from "@noble/ciphers/utils.js";
import AsyncStorage from "@react-native-async-storage/async-storage";
import { randomId } from "../utils/randomId";
import { takeTurns } from "../utils/takeTurns";
import { deleteSecret, readSecret, writeSecret } from "./secretStore";
import { serverAddress } from "./serverAddress";

const KEY_BYTES = 32;
const NONCE_BYTES = 24;

// A removal must never overtake the write that it undoes.
const inTurn = takeTurns();

const rowsUnder = async (prefix) =>
  (await AsyncStorage.getAllKeys()).filter((row) => row.startsWith(prefix));

const keyName = (name) => `key.${name}`;

const loadKey = async (name, options) => {
  const stored = await readSecret(keyName(name));
  if (stored) return hexToBytes(stored);
  const key = randomId(KEY_BYTES);
  await writeSecret(keyName(name), key, options);
  return hexToBytes(key);
};

/** One user's records of one kind in async-storage, under a key of their own in the secret store. */
export const openVault = async (kind, userId, options) => {
  const name = `${kind}.${userId}`;
  const key = await inTurn(() => loadKey(name, options));
  // Bound to the server, so that another one cannot claim this user's id and be sent their drafts.
  const server = utf8ToBytes(serverAddress());
  const cipher = (nonce) => xchacha20poly1305(key, hexToBytes(nonce), server);

  const seal = (value) => {
    const nonce = randomId(NONCE_BYTES);
    const sealed = cipher(nonce).encrypt(utf8ToBytes(JSON.stringify(value)));
    return `${nonce}.${bytesToHex(sealed)}`;
  };
  const unseal = ([, text]) => {
    try {
      const [nonce, sealed] = text.split(".");
      return [
        JSON.parse(bytesToUtf8(cipher(nonce).decrypt(hexToBytes(sealed)))),
      ];
    } catch {
      return [];
    }
  };

  return {
    /** Stores a record under its `id`. */
    put: (record) =>
      inTurn(() => AsyncStorage.setItem(`${name}.${record.id}`, seal(record))),
    remove: (id) => inTurn(() => AsyncStorage.removeItem(`${name}.${id}`)),
    readAll: () =>
      inTurn(async () => {
        const rows = await AsyncStorage.multiGet(await rowsUnder(`${name}.`));
        return rows.flatMap(unseal);
      }),
  };
};

/** Deletes everybody's records of one kind, with their keys. */
export const destroyVaults = (kind) =>
  inTurn(async () => {
    const rows = await rowsUnder(`${kind}.`);
    for (const userId of new Set(rows.map((row) => row.split(".")[1]))) {
      await deleteSecret(keyName(`${kind}.${userId}`));
    }
    if (rows.length > 0) await AsyncStorage.multiRemove(rows);
  });

export const countRecords = (kind) =>
  inTurn(async () => (await rowsUnder(`${kind}.`)).length);
