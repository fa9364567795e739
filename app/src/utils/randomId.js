import { bytesToHex } from "@noble/ciphers/utils.js";
import { getRandomBytes } from "expo-crypto";

/** Not a UUID, because a browser has no `randomUUID` on the demo's plain HTTP. */
export const randomId = (bytes = 16) => bytesToHex(getRandomBytes(bytes));
