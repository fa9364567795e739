import {
  allowScreenCaptureAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from "expo-screen-capture";
import { Platform } from "react-native";

const FULL_BLUR = 1;

/** Blocks screenshots and recording. On Android that also blanks the app switcher. */
export const protectScreen = (hasPatientData) =>
  hasPatientData ? preventScreenCaptureAsync() : allowScreenCaptureAsync();

export const coverAppSwitcher = () =>
  Platform.OS === "ios" && enableAppSwitcherProtectionAsync(FULL_BLUR);
