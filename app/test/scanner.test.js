import { fireEvent, screen } from "@testing-library/react-native";
import { camera } from "expo-camera";
import { Linking } from "react-native";
import {
  createWard,
  openApp,
  scan,
  see,
  server,
  tap,
  type,
} from "./support/phone";

let ward;

const openScanner = async () => {
  await openApp(ward.nurse);
  await tap("Scan a wristband");
  await see("Scan the wristband");
};

const hardwareScanner = () =>
  screen.getByTestId("hardware-scanner", { includeHiddenElements: true });

beforeAll(async () => {
  ward = await createWard(server);
});

afterEach(() => {
  camera.permission = { granted: true };
  jest.restoreAllMocks();
});

test("the camera's read of an unknown wristband is refused", async () => {
  await openScanner();
  await tap("Torch on");
  expect(screen.getByTestId("camera").props.enableTorch).toBe(true);
  await scan("NOBODY");
  expect(await see("No patient has this wristband.")).toBeOnTheScreen();
});

test("a hardware scanner's burst counts, and slow typing does not", async () => {
  await openScanner();
  fireEvent.changeText(hardwareScanner(), "N");
  await new Promise((resolve) => setTimeout(resolve, 200));
  fireEvent.changeText(hardwareScanner(), "NO");
  fireEvent(hardwareScanner(), "submitEditing");
  expect(screen.getByText("Scan the wristband")).toBeOnTheScreen();

  fireEvent.changeText(hardwareScanner(), "NOBODY-ON-THIS-WARD-WEARS-THIS");
  fireEvent(hardwareScanner(), "submitEditing");
  expect(await see("No patient has this wristband.")).toBeOnTheScreen();
});

test("without the camera there is a settings prompt, and typing needs a reason", async () => {
  camera.permission = { granted: false };
  const openSettings = jest.spyOn(Linking, "openSettings").mockResolvedValue();
  await openScanner();
  await tap("Open Settings");
  expect(openSettings).toHaveBeenCalled();

  await tap("Type a code");
  await type("Code", "NOBODY");
  await tap("Use this code");
  await see("Say why it cannot be scanned.");
  await tap("Camera not working", "radio");
  await tap("Use this code");
  expect(await see("No patient has this wristband.")).toBeOnTheScreen();
});
