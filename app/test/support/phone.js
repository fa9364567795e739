import { act, fireEvent, render, screen } from "@testing-library/react-native";
import { connect } from "../../../testing/client";
import App from "../../App";
import { openScreen } from "../../src/navigation/navigationRef";
import { signOut } from "../../src/services/authService";
import { setServerAddress } from "../../src/services/serverAddress";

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

afterEach(async () => {
  await server.setConditions({});
  await act(signOut);
});
