import AsyncStorage from "@react-native-async-storage/async-storage";
import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { keychain } from "expo-secure-store";
import { connect } from "../../../testing/client";
import App from "../../App";
import { openScreen } from "../../src/navigation/navigationRef";
import { signOut } from "../../src/services/authService";
import { useConnection } from "../../src/services/connection";
import { setServerAddress } from "../../src/services/serverAddress";
import { useSession } from "../../src/services/session";

export { createWard, uniqueCode } from "../../../testing/ward";

/** This test file's real server. */
export const server = connect(global.serverUrl);

export const tap = async (name, role = "button") =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

export const type = async (label, text) =>
  fireEvent.changeText(await screen.findByLabelText(label), text);

export const see = async (text) => (await screen.findAllByText(text))[0];

/** Holds a barcode in front of the camera. */
export const scan = async (code) =>
  fireEvent(await screen.findByTestId("camera"), "barcodeScanned", {
    data: code,
  });

export const goTo = (name, params) => act(() => openScreen(name, params));

export const launch = async () => {
  await setServerAddress(server.url);
  return render(<App />);
};

export const signInAs = async (subject) => {
  await type("User name", subject);
  await tap("Sign in");
  await screen.findByRole("tab", { name: "Profile" });
};

/** Opens the whole app and signs in as a user from `createWard`. */
export const openApp = async ({ user }) => {
  const app = await launch();
  await signInAs(user.authSubject);
  return app;
};

/** Everything that the phone has stored, by where it is. */
export const deviceStorage = async () => ({
  rows: await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()),
  secrets: [...keychain],
});

const wipeDevice = async () => {
  await act(signOut);
  await AsyncStorage.clear();
  keychain.clear();
};

/** Kills the app with no warning, and launches it on what it had stored. */
export const relaunch = async () => {
  const { rows, secrets } = await deviceStorage();
  screen.unmount();
  // With no token, signing out empties the app's memory and tells the server nothing.
  useSession.setState({ ready: false, token: null, signInOptions: null });
  await wipeDevice();
  await AsyncStorage.multiSet(rows);
  secrets.forEach(([key, value]) => keychain.set(key, value));
  return launch();
};

afterEach(async () => {
  await server.setConditions({});
  await wipeDevice();
  useConnection.setState({ online: true });
});
