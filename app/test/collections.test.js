import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import * as Haptics from "expo-haptics";
import { printAsync } from "expo-print";
import {
  createWard,
  goTo,
  openApp,
  scan,
  see,
  server,
  tap,
  type,
} from "./support/phone";

let ward, patient, lavender, blue;

const orderTube = async (fields, whom = patient) =>
  (await ward.orderLab(whom, fields)).specimenOrder;

const stored = async ({ id }) =>
  (await ward.admin.get(`/patients/${patient.id}/specimens`)).specimens.find(
    (specimen) => specimen.id === id,
  );

const reachBedside = async () => {
  await openApp(ward.phlebotomist);
  await tap(/OKAFOR, Ruth/);
  await scan(patient.wristbandCode);
  await see("Scan tube 1 of 2");
};

beforeEach(async () => {
  ward = await createWard(server);
  patient = await ward.admit({ bed: "10" });
  lavender = await orderTube({});
  blue = await orderTube({ test: "INR", tubeType: "citrate", volumeMl: 2.7 });
});

test("the worklist orders by due time or bed, and a hardware scan opens the patient", async () => {
  const other = await ward.admit({ name: "TRAN, Minh", bed: "2" });
  await orderTube({ dueAt: await server.time(5) }, other);
  await ward.nurse.post(`/patients/${other.id}/bedside-visit`, {
    wristbandCode: other.wristbandCode,
  });
  await openApp(ward.phlebotomist);
  await see("Lavender × 2");
  await see("Nora Nurse is here");
  const firstName = () => screen.getAllByText(/OKAFOR|TRAN/)[0];
  expect(firstName()).toHaveTextContent("OKAFOR, Ruth");
  await tap("Bed", "radio");
  expect(firstName()).toHaveTextContent("TRAN, Minh");

  const scanner = screen.getByTestId("hardware-scanner", {
    includeHiddenElements: true,
  });
  fireEvent.changeText(scanner, patient.wristbandCode);
  fireEvent(scanner, "submitEditing");
  expect(await see("Scan the Light blue label")).toBeOnTheScreen();
});

test("a wrong wristband buzzes, and reaches the server as a near miss", async () => {
  await openApp(ward.phlebotomist);
  await tap(/OKAFOR, Ruth/);
  await scan("SOMEONE-ELSE");
  await see("Wristband does not match patient.");
  expect(Haptics.notificationAsync).toHaveBeenLastCalledWith("error");
  await waitFor(async () => {
    const { rows } = await ward.admin.get("/reports/specimens");
    expect(rows.find(({ unit }) => unit === ward.unit.name).nearMisses).toBe(1);
  });
});

test("one tap switches tube, and an impossible volume is corrected without a new scan", async () => {
  await reachBedside();
  await scan(lavender.labelCode);
  await see(/Light blue comes before Lavender/);
  await tap("Switch to Lavender");
  await type("Volume drawn", "40");
  await tap("Mark collected");
  await see("Impossible volume");
  await tap("Correct it");
  await type("Volume drawn", "1,5");
  await tap("Accept and mark collected");
  await see("Say why you are going ahead.");
  await type("Note", "Small veins");
  await tap("Accept and mark collected");
  await see("Scan the Light blue label");
  expect(await stored(lavender)).toMatchObject({
    collectedVolumeMl: 1.5,
    acceptCautions: ["short-draw"],
    note: "Small veins",
  });
});

test("an order cancelled at the bedside is refused, and so is its label afterwards", async () => {
  await reachBedside();
  await scan(blue.labelCode);
  await see("Confirm tube");
  await ward.admin.post(`/orders/${blue.orderId}/cancel`, {
    reason: "Not needed",
  });
  await tap("Mark collected");
  await see("This order was cancelled.");
  await tap(/Scan again/);
  await see("Scan the Lavender label");
  await scan(blue.labelCode);
  expect(await see("This order was cancelled.")).toBeOnTheScreen();
});

test("what a colleague does meanwhile is said, and their tube's label is refused", async () => {
  await reachBedside();
  await ward.admin.post(`/orders/${lavender.orderId}/cancel`, { reason: "x" });
  await ward.nurse.post(`/specimen-orders/${blue.id}/collect`, {
    ...blue,
    wristbandCode: patient.wristbandCode,
  });
  await see("Blood count was cancelled. Do not draw it.");
  await see(/^INR was already collected by Nora Nurse/);
  expect(screen.queryByText("1 tube collected.")).toBeNull();
  await scan(blue.labelCode);
  expect(await see(/^Already collected by Nora Nurse, /)).toBeOnTheScreen();
});

test("the wristband scan is lost on leaving the patient, and after 10 minutes", async () => {
  await reachBedside();
  await tap("Labels and history");
  await tap("Print labels");
  await waitFor(() => expect(printAsync).toHaveBeenCalled());
  expect(printAsync.mock.lastCall[0].uri).toMatch(
    /^data:application\/pdf;base64,JVBER/,
  );
  await tap("Back");
  await see("The wristband scan has expired. Scan it again.");

  await tap("Type a code");
  await type("Code", patient.wristbandCode);
  await tap("Barcode damaged", "radio");
  await tap("Use this code");
  await scan(blue.labelCode);
  await tap("Mark collected");
  await see("Scan tube 2 of 2");
  expect((await stored(blue)).typedCodes).toEqual([
    { field: "wristbandCode", reason: "Barcode damaged" },
  ]);

  await server.advance({ minutes: 11 });
  await scan("ANY-REQUEST-BRINGS-THE-TIME");
  await waitFor(() =>
    expect(screen.getByLabelText("Step 1 of 3")).toBeOnTheScreen(),
  );
});

test("offline, nothing can be recorded", async () => {
  await reachBedside();
  await scan(blue.labelCode);
  await see("Confirm tube");
  await server.setConditions({ offline: true });
  await tap("Mark collected");
  await see("Connection needed to record.");
  expect(screen.getByRole("button", { name: "Mark collected" })).toBeDisabled();
  await server.setConditions({});
  expect((await stored(blue)).status).toBe("pending");
});

test("an admin edits the tube catalogue", async () => {
  await openApp(ward.admin);
  await goTo("TubeRecords");
  await tap(/^Grey/);
  await type("Inversions", "10");
  await tap(/^Save/);
  expect(await see(/invert 10 times/)).toBeOnTheScreen();
});
