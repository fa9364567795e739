import AsyncStorage from "@react-native-async-storage/async-storage";
import { readServerAddress } from "@bedside/rules/signIn";

const KEY = "server";
const BUILT_IN = readServerAddress(process.env.EXPO_PUBLIC_SERVER_URL ?? "");

/** A hospital's own build names its server, and then nobody can change it. */
export const CAN_CHOOSE_SERVER = !BUILT_IN;

let address = BUILT_IN ?? "";

export const serverAddress = () => address;

export const loadServerAddress = async () => {
  address = BUILT_IN ?? (await AsyncStorage.getItem(KEY)) ?? "";
};

export const setServerAddress = (origin) => {
  address = origin;
  return AsyncStorage.setItem(KEY, origin);
};
