import { Picker } from "@react-native-picker/picker";
import { act, fireEvent, screen, waitFor } from "@testing-library/react-native";
import { getDocumentAsync } from "expo-document-picker";
import { disk } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { deedText } from "../src/components/admin/auditWords";
import api from "../src/services/api";
import {
  createWard,
  goTo,
  openApp,
  scan,
  see,
  server,
  tap,
  type,
  uniqueCode,
} from "./support/phone";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

let ward;

const openAdmin = async (name, params) => {
  await openApp(ward.admin);
  await goTo(name, params);
};

const backAtAdmin = () => screen.findByRole("heading", { name: "Admin" });

const find = async (topic, text) =>
  (await ward.admin.post(`/${topic}/search`, { text })).items;

const pickDate = async (label, date) => {
  await tap(label);
  fireEvent(screen.UNSAFE_getByType("DatePicker"), "confirm", date);
};

beforeAll(async () => {
  ward = await createWard(server);
});

afterEach(() => jest.restoreAllMocks());

test("a refused form keeps what was typed and points at the field", async () => {
  const other = await ward.admit();
  const mrn = uniqueCode("M");
  await openAdmin("PatientForm");
  await type("Name", " TRAN, Minh ");
  await type("MRN", mrn);
  await pickDate("Date of birth", new Date("1968-06-30T12:00Z"));
  await tap("Male", "radio");
  await tap(ward.unit.name, "radio");
  await type("Bed", "14");
  await type("Allergies", "Penicillin\r\n\r\n Latex \n");
  await tap("Scan wristband code");
  await scan(`]C0${other.wristbandCode}`);
  await tap("Admit");
  await see("Not saved. Check: Resuscitation status.");

  await tap("DNR", "radio");
  await tap("Admit");
  await see("Another record already has this.");
  await see("Not saved. Check: Wristband code.");
  expect(screen.getByLabelText("MRN").props.value).toBe(mrn);

  await type("Wristband code", "");
  await tap("Make a code");
  await tap("Admit");
  await see("Saved.");
  expect(await find("patients", mrn)).toMatchObject([
    {
      name: "TRAN, Minh",
      dob: "1968-06-30",
      allergies: ["Penicillin", "Latex"],
      resusStatus: "DNR",
      wristbandCode: expect.stringMatching(/^\w{10}$/),
    },
  ]);
});

test("two admins' edits both survive, and a clash is shown before it is overwritten", async () => {
  const { id } = await ward.admit({ bed: "1" });
  const patch = jest.spyOn(api, "patch");
  await openAdmin("PatientForm", { id });
  await type("Bed", "2");
  await type("Name", "OKAFOR, Ruth Ann");
  await ward.admin.patch(`/patients/${id}`, { bed: "3", allergies: ["Latex"] });
  await tap("Save");
  await tap("Reload and keep my changes");
  await see("Bed: 3");
  expect(screen.getByLabelText("Allergies").props.value).toBe("Latex");
  await tap("Save");
  await backAtAdmin();
  expect(patch).toHaveBeenLastCalledWith(`/patients/${id}`, {
    name: "OKAFOR, Ruth Ann",
    bed: "2",
    version: 2,
  });

  await goTo("AuditLog", { patientId: id });
  expect(await see("Bed: from 3 to 2")).toBeOnTheScreen();
});

test("leaving asks before typed text is lost, and a discharge keeps it", async () => {
  const { id } = await ward.admit();
  await openAdmin("PatientForm", { id });
  await type("Bed", "9");
  await tap("Discharge");
  await tap("Discharge patient");
  await see("Readmit");
  await tap("History");
  await see(/discharged a patient$/);
  await tap("Back");
  await see("Readmit");
  await tap("Back");
  await tap("Keep editing");
  expect(screen.getByLabelText("Bed").props.value).toBe("9");
  await tap("Back");
  await tap("Discard");
  await backAtAdmin();
  const patient = await ward.admin.get(`/patients/${id}`);
  expect(patient.status).toBe("discharged");
  expect(patient.bed).not.toBe("9");
});

test("a badge is never shown, and goes only when it is cancelled", async () => {
  const { id } = await ward.hire();
  const hasBadge = async () => (await ward.admin.get(`/users/${id}`)).hasBadge;
  await openAdmin("UserForm", { id });
  expect((await screen.findByLabelText("Badge code")).props.value).toBe("");
  await type("Badge code", " ");
  await type("Name", "Renamed");
  await tap("Save");
  await backAtAdmin();
  expect(await hasBadge()).toBe(true);

  await goTo("UserForm", { id });
  await tap("Cancel their badge", "checkbox");
  await tap("Save");
  await backAtAdmin();
  expect(await hasBadge()).toBe(false);
});

test("the last admin cannot be removed", async () => {
  await openAdmin("UserForm", { id: ward.admin.id });
  await tap("May sign in", "checkbox");
  await tap("Save");
  expect(await see(/needs at least one active admin/)).toBeOnTheScreen();
});

test("a replaced order needs a new start and a new acknowledgement", async () => {
  const patient = await ward.admit();
  const old = await ward.prescribe(patient, await ward.stock());
  await ward.stock({ name: "Bisoprolol" });
  await openAdmin("Order", { id: old.id });
  await tap("Change by replacing");
  await type("Order text", "Metoprolol tartrate with food");
  await tap("Remove Metoprolol tartrate");
  await tap("Choose a medication");
  await type("Search medications", "biso");
  await tap(/Bisoprolol/);
  await screen.findByDisplayValue("Bisoprolol with food");
  await type("Dose", "2,5");
  await tap("Place order");
  await see("Not saved. Check: Start.");
  await pickDate("Start", new Date(await server.time(24 * 60)));
  await tap("Place order");
  await see("Saved.");
  expect(
    (await ward.admin.get(`/patients/${patient.id}`)).orders,
  ).toMatchObject([
    { status: "new", replacesId: old.id, medOrder: { dose: 2.5 } },
  ]);
});

test("a lab order takes its tube's volume and its test's name, and can be cancelled", async () => {
  const patient = await ward.admit();
  await openAdmin("OrderRecords", { patientId: patient.id });
  await tap("New order");
  await tap("Lab", "radio");
  await type("Test", "Blood count");
  const picker = await waitFor(
    () =>
      screen
        .UNSAFE_getAllByType(Picker)
        .find(({ props }) => props.children[1].length).props,
  );
  await act(() => picker.onValueChange("Lavender"));
  await tap("Place order");
  await tap("Done");
  await tap(/Blood count/);
  await see(/^\d+ mL$/);
  await tap("Cancel order");
  await tap("Entered in error", "radio");
  await tap("Cancel the order");
  await see("Cancelled because");
  expect(await find("orders", patient.mrn)).toMatchObject([
    { text: "Blood count", status: "cancelled", medOrder: null },
  ]);
});

test("a protocol whose PDF is refused is not created twice", async () => {
  const title = uniqueCode("Protocol ");
  const choose = async (name, content) => {
    getDocumentAsync.mockResolvedValue({
      assets: [{ name, uri: `file:///${name}`, file: new Blob([content]) }],
    });
    await tap(/^Choose a(nother)? PDF$/);
    await see(name);
    await tap("Save");
  };
  await openAdmin("ProtocolForm");
  await type("Title", title);
  await choose("notes.pdf", "plain text");
  await see(/^Must be a PDF/);
  await choose("heparin.pdf", "%PDF-1.4\n%%EOF");
  await see("Saved.");
  expect(await find("protocols", title)).toMatchObject([
    { pdfFileId: expect.any(String) },
  ]);
});

test("a report goes to the share sheet as CSV, and leaves no file behind", async () => {
  let shared;
  shareAsync.mockImplementation(async (uri) => {
    shared = Buffer.from(disk.get(uri)).toString();
    throw new Error("No app can open this.");
  });
  await openAdmin("SpecimenReport");
  await tap("Export CSV");
  await see("No app can open this.");
  const { columns } = await ward.admin.get("/reports/specimens");
  expect(shared).toContain(`\ufeff${Object.values(columns)[0]},`);
  expect([...disk.keys()].filter((uri) => uri.endsWith(".csv"))).toEqual([]);
});

test.each([
  ["order.acknowledge", null, "acknowledged an order"],
  ["unit.create", null, "created a unit"],
  ["patient.change", { unitId: { to: "b" } }, "transferred a patient"],
  ["refused", { check: "expired" }, "was stopped: This pack has expired."],
])("the audit log puts %s into words", (action, detail, words) => {
  expect(deedText({ action, detail })).toBe(words);
});
