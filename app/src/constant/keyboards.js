import { Platform } from "react-native";

/** iOS's decimal pad has no minus sign. */
export const SIGNED_NUMBER_KEYS = Platform.select({
  ios: "numbers-and-punctuation",
  default: "numeric",
});

/** Digits and a slash, for 120/80. */
export const RATIO_KEYS = Platform.select({
  ios: "numbers-and-punctuation",
  android: "phone-pad",
});
