import { screen, waitFor } from "@testing-library/react-native";
import { orderedDose } from "../../testing/doses";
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

let ward;

const openMar = async ({ patient }) => {
  await openApp(ward.nurse);
  await goTo("Mar", { patientId: patient.id });
};

const scanDose = async ({ patient, medication }) => {
  await tap("Scan to administer");
  await scan(patient.wristbandCode);
  await see("Scan medication");
  await scan(medication.barcode);
};

const record = async () => {
  await waitFor(() =>
    expect(
      screen.getByRole("button", { name: "Record as given" }),
    ).toBeEnabled(),
  );
  await tap("Record as given");
};

beforeAll(async () => {
  ward = await createWard(server);
});

test("a new order is acknowledged, each tablet is checked, and a colleague's open dose is announced", async () => {
  const giving = await orderedDose(ward, { order: { acknowledged: false } });
  await ward.cosigner.post(`/med-orders/${giving.order.medOrder.id}/open`, {
    doseId: giving.dose.id,
  });
  await openMar(giving);
  await scanDose(giving);
  await see("Acknowledge this order before giving it.");
  await tap("Acknowledge Metoprolol tartrate");
  await see(/Colm Cosigner also has this dose open/);

  await tap("Scan 2 of 2 (optional)");
  await scan("ANOTHER-DRUG");
  await see("Medication does not match order.");
  await tap("Scan again");
  await scan(giving.medication.barcode);
  await see("All 2 scanned");

  await type("Amount given", "500");
  await see("500 mg is more than the 50 mg ordered.");
  await type("Amount given", "37,5");
  await record();
  await see(/Not recorded. 37.5 mg is less/);
  await type("Note", "Dropped half a tablet");
  await record();
  await see("Recorded as given: Metoprolol tartrate 37.5 mg");
  expect((await giving.doses())[0]).toMatchObject({
    givenAmount: 37.5,
    packsScanned: 2,
  });
});

test("changing the amount clears the signature, and a co-signer can sign in inline", async () => {
  const giving = await orderedDose(ward, {
    medication: { highAlert: true },
    order: { prn: true },
  });
  await openMar(giving);
  await scanDose(giving);
  await see("Total in 24 hours: None");
  await record();
  await scan(ward.nurse.badgeCode);
  await see("You cannot co-sign your own dose.");
  await scan(ward.cosigner.badgeCode);
  await see("Colm Cosigner");
  await type("Amount given", "25");
  await type("Note", "Half");
  await see("Needed: high alert");
  await record();
  await tap("Sign in instead");
  await type("User name", ward.cosigner.subject);
  await tap("Co-sign");
  await record();
  await see(/Recorded as given/);
  expect(await giving.doses()).toMatchObject([
    { givenAmount: 25, givenBy: ward.nurse.id, cosignedBy: ward.cosigner.id },
  ]);
});

test("another patient's wristband blocks, and leaving the patient ends a scan", async () => {
  const giving = await orderedDose(ward);
  await openMar(giving);
  await tap("Scan to administer");
  await scan((await ward.admit()).wristbandCode);
  await see("Wristband does not match patient.");
  await tap("Scan again");
  await scan(giving.patient.wristbandCode);
  await see("Scan medication");
  await goTo("FindPatient", { then: "Administer" });
  await tap("Back");
  expect(await see("Scan the wristband")).toBeOnTheScreen();
  expect(screen.queryByText("Scan medication")).toBeNull();
});

test("a held dose shows its history, and can be marked as an error", async () => {
  const giving = await orderedDose(ward, { order: { frequencyHours: 0 } });
  await openMar(giving);
  await tap(/^Metoprolol/);
  await tap("Hold");
  await type("Reason", "Pulse 48");
  await tap("Hold this dose");
  await see("Held");
  await tap(/^Metoprolol/);
  await see("Reason: Pulse 48");
  await tap("Entered in error");
  await type("Reason", "Wrong patient");
  await tap("Mark as entered in error");
  await see("Due");
  expect((await giving.doses())[0].history).toHaveLength(2);
});

test("an unconfirmed dose stays on the MAR until it is settled", async () => {
  const giving = await orderedDose(ward);
  await openMar(giving);
  await scanDose(giving);
  await waitFor(() =>
    expect(
      screen.getByRole("button", { name: "Record as given" }),
    ).toBeEnabled(),
  );
  await server.setConditions({ offline: true });
  await record();
  await see("Not confirmed. Do not give again");
  await tap("Back");
  await see("Not confirmed. Do not give again: Metoprolol tartrate 50 mg");
  await server.setConditions({});
  await tap("Check again");
  await see("Recorded as given: Metoprolol tartrate 50 mg");
  expect((await giving.doses())[0].status).toBe("given");
});

test("a wristband scan lapses after ten minutes by the server's clock", async () => {
  const giving = await orderedDose(ward);
  await openMar(giving);
  await tap("Scan to administer");
  await scan(giving.patient.wristbandCode);
  await see("Scan medication");
  await server.advance({ minutes: 11 });
  await scan(giving.medication.barcode);
  await see(/Scan the wristband again/);
  // The camera counts a code again only once it has been out of view.
  await new Promise((resolve) => setTimeout(resolve, 1600));
  await scan(giving.patient.wristbandCode);
  expect(await see("Confirm dose")).toBeOnTheScreen();
});
