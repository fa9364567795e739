import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { privacy } from "expo-screen-capture";
import { openAuthSessionAsync } from "expo-web-browser";
import { Platform } from "react-native";
import { PHONE_CALLBACK } from "@bedside/rules/signIn";
import { MINUTE } from "@bedside/rules/time";
import api from "../src/services/api";
import { signOut } from "../src/services/authService";
import { useConnection } from "../src/services/connection";
import { submitBatch, submitEntry } from "../src/services/documentationService";
import { useDrafts } from "../src/services/draftStore";
import { marQuery } from "../src/services/marService";
import { visitProvider } from "../src/services/providerWindow";
import { queryClient } from "../src/services/queryClient";
import { setServerAddress } from "../src/services/serverAddress";
import { useSession } from "../src/services/session";
import {
  createWard,
  deviceStorage,
  goTo,
  launch,
  openApp,
  relaunch,
  see,
  server,
  signInAs,
  tap,
  type,
} from "./support/phone";

const NAME = "OKAFOR, Ruth";
let ward, patient, template;

beforeEach(async () => {
  ward = await createWard(server);
  patient = await admitForTurning();
});

afterEach(() => Date.now.mockRestore?.());

const admitForTurning = async (fields) => {
  template ??= await ward.admin.post("/templates", {
    kind: "intervention",
    name: "Turn and reposition",
    fields: [{ key: "skin", label: "Skin", type: "text", required: true }],
  });
  const admitted = await ward.admit(fields);
  admitted.turning = await ward.nurse.post(
    `/patients/${admitted.id}/interventions`,
    { templateId: template.id },
  );
  return admitted;
};

const setAirplaneMode = async (on) => {
  await server.setConditions({ offline: on });
  act(() => NetInfo.report({ isConnected: !on }));
};

/** Moves the phone's clock only, with no timer firing, as when it sleeps. */
const sleepFor = (minutes) => {
  const wakesAt = Date.now() + minutes * MINUTE - performance.now();
  jest
    .spyOn(Date, "now")
    .mockImplementation(() => Math.round(wakesAt + performance.now()));
};

const fetchedAhead = () =>
  waitFor(() =>
    expect(
      queryClient.getQueryData(marQuery(patient.id).queryKey),
    ).toBeDefined(),
  );

const entriesOf = async ({ id }) =>
  (await ward.nurse.get(`/patients/${id}/entries`)).items.reverse();

const writeNote = (skin) =>
  submitEntry({ patientId: patient.id, template, values: { skin } });

const allSent = () =>
  waitFor(() => expect(useDrafts.getState().drafts).toEqual([]));

test("acceptance 10: in airplane mode the MAR is cached and giving is disabled, also after a relaunch", async () => {
  await ward.prescribe(patient, await ward.stock());
  await openApp(ward.nurse);
  await fetchedAhead();
  await setAirplaneMode(true);
  for (const arrive of [() => {}, relaunch]) {
    await arrive();
    await see(NAME);
    await goTo("Mar", { patientId: patient.id });
    await see(/Metoprolol/);
    await see(/^Last updated \d\d:\d\d$/);
    await see("Connection needed to record.");
    expect(
      screen.getByRole("button", { name: "Scan to administer" }),
    ).toBeDisabled();
  }
  await setAirplaneMode(false);
  await waitFor(() =>
    expect(
      screen.getByRole("button", { name: "Scan to administer" }),
    ).toBeEnabled(),
  );
  const { items } = await ward.admin.get(
    `/audit?entityId=${patient.id}&action=chart.open`,
  );
  expect(items.at(-1).detail).toEqual({ fetchedAhead: true });
});

test("a touch after 15 idle minutes locks, and the form is still there after unlocking", async () => {
  await openApp(ward.nurse);
  await goTo("Document", { patientId: patient.id, template });
  await type("Skin", "Heel is red");
  sleepFor(14);
  fireEvent(await see(NAME), "touchStart");
  sleepFor(14);
  fireEvent(await see(NAME), "touchStart");
  expect(screen.queryByText("Locked")).toBeNull();
  sleepFor(16);
  fireEvent(await see(NAME), "touchStart");
  await see("Locked");
  expect(screen.queryByText(NAME)).toBeNull();

  await type("User name", ward.nurse.subject);
  await tap("Sign in");
  expect(await screen.findByDisplayValue("Heel is red")).toBeOnTheScreen();
});

test("a relaunch does not get round the lock, and loses no half-filled form", async () => {
  await openApp(ward.nurse);
  const { token } = useSession.getState();
  await goTo("Document", { patientId: patient.id, template });
  await type("Skin", "Heel is red");
  await waitFor(() => expect(useDrafts.getState().drafts).toHaveLength(1));
  sleepFor(16);
  await relaunch();
  await see("Locked");
  expect(screen.queryByText(NAME, { includeHiddenElements: true })).toBeNull();
  await waitFor(async () =>
    expect(JSON.stringify(await deviceStorage())).not.toContain(token),
  );

  await signInAs(ward.nurse.subject);
  await tap("1 unsent draft");
  await tap("Carry on");
  await screen.findByDisplayValue("Heel is red");
  await tap("Save");
  await allSent();
  expect(await entriesOf(patient)).toHaveLength(1);
});

test("drafts outlive a crash, and are sent once, in order, with the time of writing", async () => {
  await openApp(ward.nurse);
  await setAirplaneMode(true);
  for (const note of ["first", "second", "third"]) {
    expect(await writeNote(note)).toEqual({ queued: true });
  }
  const [first] = useDrafts.getState().drafts;
  await relaunch();
  await see("3 unsent drafts");

  // As if the first had arrived, and only its answer had been lost.
  screen.unmount();
  await server.setConditions({});
  await ward.nurse.post(first.url, first.body, { "Idempotency-Key": first.id });
  await launch();
  await allSent();
  const entries = await entriesOf(patient);
  expect(entries.map(({ values }) => values.skin)).toEqual([
    "first",
    "second",
    "third",
  ]);
  expect(entries[0].writtenAt).toBe(first.body.writtenAt);
});

test("refused drafts stay, with the reason, to fix or discard", async () => {
  const other = await admitForTurning({ name: "TRAN, Minh" });
  await ward.nurse.post(`/interventions/${patient.turning.id}/discontinue`);
  await openApp(ward.nurse);
  await setAirplaneMode(true);
  const patients = [patient, other];
  await submitBatch({
    template,
    patients,
    entries: patients.map(({ id }) => ({
      patientId: id,
      values: { skin: "dry" },
    })),
  });
  await writeNote("intact");
  await setAirplaneMode(false);
  await tap("2 unsent drafts, 2 refused");
  await see(/^Not saved for 1 of 2 patients\. .*not active/);
  expect(await entriesOf(other)).toHaveLength(1);

  await ward.nurse.post(`/patients/${patient.id}/interventions`, {
    templateId: template.id,
  });
  await tap("Fix");
  await screen.findByDisplayValue("intact");
  await tap("Save");
  await waitFor(() => expect(useDrafts.getState().drafts).toHaveLength(1));
  await tap("Discard");
  await tap("Discard for good");
  await see("Nothing is waiting to be sent.");
  expect(await entriesOf(patient)).toHaveLength(1);
});

test("storage shows no patient, token or badge, and sign-out leaves only sealed drafts", async () => {
  await openApp(ward.nurse);
  const { token } = useSession.getState();
  await fetchedAhead();
  await setAirplaneMode(true);
  await writeNote("Sacrum is broken");
  const { rows, secrets } = await deviceStorage();
  expect(
    rows.filter(([name]) => name.startsWith("cache.")).length,
  ).toBeGreaterThan(3);
  const readable = rows
    .map(
      ([name, text]) =>
        `${name} ${text} ${Buffer.from(text.split(".").at(-1), "hex")}`,
    )
    .join();
  const personal = ["OKAFOR", patient.mrn, "Sacrum", ward.nurse.badgeCode];
  for (const text of [...personal, token]) expect(readable).not.toContain(text);
  for (const text of personal) expect(secrets.join()).not.toContain(text);

  await act(signOut);
  await see(/^This phone holds 1 unsent draft/);
  const left = await deviceStorage();
  expect(left.rows.map(([name]) => name.split(".")[0]).sort()).toEqual([
    "drafts",
    "server",
  ]);
  expect(left.secrets.map(([name]) => name)).toEqual([
    `key.drafts.${ward.nurse.id}`,
  ]);
});

test("screenshots are blocked on patient screens, and the app switcher is covered", async () => {
  await openApp(ward.nurse);
  await see(NAME);
  expect(privacy.blocked).toBe(true);
  expect(privacy.switcherCovered).toBe(Platform.OS === "ios");
  await tap("Profile", "tab");
  await waitFor(() => expect(privacy.blocked).toBe(false));
});

test("outside the demo nothing is sent over plain HTTP, unless to loopback", async () => {
  await launch();
  await tap("Change server");
  await type("Server address", "not an address");
  await tap("Connect");
  await see(/^Type an address such as/);

  const adapter = jest.fn();
  await setServerAddress("http://bedside.test");
  await expect(api.post("/auth/sso", {}, { adapter })).rejects.toThrow(
    /not on HTTPS/,
  );
  expect(adapter).not.toHaveBeenCalled();
  await type("Server address", ` ${server.url.toUpperCase()}/ `);
  await tap("Connect");
  await signInAs(ward.nurse.subject);
  expect(useConnection.getState().online).toBe(true);
});

test("the provider's login opens in a private browser session, and may be given up", async () => {
  const begin = async (redirectUri) => ({
    url: `login?to=${redirectUri}`,
    verifier: "v",
  });
  openAuthSessionAsync
    .mockResolvedValueOnce({
      type: "success",
      url: `${PHONE_CALLBACK}?code=c#`,
    })
    .mockResolvedValueOnce({ type: "cancel" });
  expect(await visitProvider(begin)).toEqual({
    verifier: "v",
    result: "?code=c",
  });
  expect(await visitProvider(begin)).toBeNull();
  expect(openAuthSessionAsync).toHaveBeenCalledWith(
    `login?to=${PHONE_CALLBACK}`,
    PHONE_CALLBACK,
    { preferEphemeralSession: true },
  );
});
