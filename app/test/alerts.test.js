import { act, screen, waitFor } from "@testing-library/react-native";
import { activateKeepAwakeAsync } from "expo-keep-awake";
import { AppState, Platform } from "react-native";
import { AndroidImportance, tray } from "react-native-notify-kit";
import { ALERT_TARGETS } from "../src/navigation/alertTargets";
import { ROUTES } from "../src/navigation/routes";
import { setPushChannel } from "../src/services/alertLine";
import { signOut } from "../src/services/authService";
import { createLocalChannel } from "../src/services/push/localChannel";
import { createSocketChannel } from "../src/services/push/socketChannel";
import { lock } from "../src/services/session";
import {
  createWard,
  openApp,
  see,
  server,
  signInAs,
  tap,
  type,
} from "./support/phone";

const ANDROID = Platform.OS === "android";

let ward;
let patient;

const moveApp = (state) =>
  act(async () => {
    AppState.currentState = state;
    for (const [event, listener] of AppState.addEventListener.mock.calls) {
      if (event === "change") listener(state);
    }
  });

const untilCovered = (covered) =>
  waitFor(async () => {
    const { items } = await ward.admin.get("/coverage");
    expect(items.find(({ id }) => id === ward.unit.id).covered).toBe(covered);
  });

const untilNotified = (id = "critical") =>
  waitFor(() => expect(tray.shown.has(id)).toBe(true));

const openAsNurse = async () => {
  await openApp(ward.nurse);
  await untilCovered(true);
};

beforeEach(async () => {
  AppState.currentState = "active";
  tray.allowed = true;
  ward = await createWard(server);
  patient = await ward.admit({ bed: "4W-07" });
});

test("a critical result gives an alert and a push, and is taken and closed", async () => {
  await openAsNurse();
  const result = await ward.enterResult(patient);
  await untilNotified();
  const notification = tray.shown.get("critical");
  expect(JSON.stringify(notification)).not.toMatch(/OKAFOR|4W-07|6\.4|Potass/);
  if (ANDROID) {
    expect(tray.channels.get(notification.android.channelId)).toMatchObject({
      importance: AndroidImportance.HIGH,
      vibration: true,
    });
    expect(tray.shown.get("listening").android.asForegroundService).toBe(true);
  }

  await tap(/Critical result, bed 4W-07/);
  await see("Critical high");
  await see(/Reached 1 of 2 people/);
  await tap("I'll take this");
  await tap("Close result");
  await waitFor(() => expect(tray.shown.has("critical")).toBe(false));
  await type("Who was told", "Dr Adeyemi");
  await tap("Yes", "radio");
  await tap("New orders received", "radio");
  await tap("Record and close");
  await see("You closed it");
  expect(await ward.admin.get(`/critical-results/${result.id}`)).toMatchObject({
    status: "closed",
    readBack: true,
  });
});

test("a locked phone still rings, and its notification opens the result after sign-in", async () => {
  await openAsNurse();
  await act(lock);
  const { id } = await ward.enterResult(patient, {
    value: ">200",
    refHigh: 100,
  });
  await untilNotified();
  await see("Sign in to see it");
  await act(() => tray.press("critical"));
  expect(screen.queryByText(">200")).toBeNull();
  await type("User name", ward.nurse.subject);
  await tap("Sign in");
  await see(">200");
  await see("Critical high");

  await tap("I'll take this");
  await see("You took it");

  // The phone's next user ends the registration, and what was owned needs someone again.
  await act(lock);
  await signInAs(ward.phlebotomist.subject);
  await untilCovered(false);
  expect((await ward.admin.get(`/critical-results/${id}`)).status).toBe("open");
});

test("with the screen off, Android keeps listening and iOS counts as unreached", async () => {
  await openAsNurse();
  if (!ANDROID) {
    await tap(/Alerts arrive only while Bedside is on screen/);
    await tap("Keep the screen awake", "checkbox");
    expect(activateKeepAwakeAsync).toHaveBeenCalled();
  }
  await moveApp("background");
  await untilCovered(ANDROID);
  await ward.enterResult(patient);
  if (!ANDROID) {
    expect(tray.shown.get("away").title).toBe("You are not receiving alerts");
    await moveApp("active");
  }
  await untilNotified();
});

test("the local channel rings on demand, and a phone that cannot sound does not confirm", async () => {
  const channel = createLocalChannel();
  setPushChannel(channel);
  tray.allowed = false;
  await openApp(ward.nurse);
  await see("You are not receiving alerts");
  const push = { type: "alert", id: "one", kind: "critical" };
  expect(await act(() => channel.emit(push))).toBe(true);
  await moveApp("background");
  expect(await act(() => channel.emit(push))).toBe(false);
  await act(signOut);
  setPushChannel(createSocketChannel());
});

test("every alert opens a screen that exists", () => {
  const targets = Object.values(ALERT_TARGETS).map((target) => target({})[0]);
  expect(ROUTES.map(({ name }) => name)).toEqual(
    expect.arrayContaining(targets),
  );
});
