import AsyncStorage from "@react-native-async-storage/async-storage";
import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import { camera } from "expo-camera";
import { File, Paths, disk } from "expo-file-system";
import { page } from "react-native-webview";
import sharp from "sharp";
import { useDrafts } from "../src/services/draftStore";
import {
  createWard,
  goTo,
  openApp,
  see,
  server,
  tap,
  type,
} from "./support/phone";

let ward;

const leaveFile = (folder) =>
  new File(Paths.cache, folder, "left.jpg").write("pixels");
const cachedFiles = () => [...disk.keys()];
const imagesOf = async ({ id }) =>
  (await ward.nurse.get(`/patients/${id}/images`)).items;

const takePhoto = async () => {
  await tap("Take photo");
  const { source } = (await screen.findByLabelText("Preview of the photo"))
    .props;
  return source.uri.split(",")[1];
};

const openCamera = async () => {
  const patient = await ward.admit();
  await openApp(ward.nurse);
  await goTo("Images", { patientId: patient.id });
  await tap("New image");
  return patient;
};

beforeAll(async () => {
  ward = await createWard(server);
  // The worst case: a camera that writes a file though it was asked not to.
  camera.takePictureAsync.mockImplementation(async () => {
    leaveFile("Camera");
    return { width: 3000, height: 4000 };
  });
});

test("acceptance 8: a photo reaches the chart, after a failed upload too, and stays nowhere on the phone", async () => {
  const patient = await openCamera();
  const base64 = await takePhoto();
  expect(await sharp(Buffer.from(base64, "base64")).metadata()).toMatchObject({
    width: 1200,
    height: 1600,
  });
  expect(cachedFiles()).toEqual([]);

  await type("Caption", "Left heel – día 2");
  await server.setConditions({ offline: true });
  await tap("Upload");
  await see(/did not answer/);
  await server.setConditions({});
  await tap("Upload");
  await tap(/Left heel – día 2/);
  const viewed = await screen.findByLabelText("Left heel – día 2");
  expect(viewed.props.source.uri).toMatch(/^data:image\/jpeg;base64,\/9j\//);

  expect(await imagesOf(patient)).toMatchObject([
    { caption: "Left heel – día 2", height: 1600 },
  ]);
  expect(cachedFiles()).toEqual([]);
  const stored = await AsyncStorage.multiGet(await AsyncStorage.getAllKeys());
  expect(JSON.stringify(stored)).not.toContain(base64.slice(0, 40));
});

test("app start, a failed capture, a retake and a cancel each leave the cache empty", async () => {
  ["Camera", "ImageManipulator", "Exports"].forEach(leaveFile);
  const patient = await openCamera();
  expect(cachedFiles()).toEqual([]);

  camera.takePictureAsync.mockImplementationOnce(async () => {
    leaveFile("Camera");
    throw new Error("Out of memory");
  });
  await tap("Take photo");
  await see(/No photo was taken/);
  expect(cachedFiles()).toEqual([]);

  await takePhoto();
  await tap("Retake");
  await takePhoto();
  await tap("Back");
  await tap(/^Discard/);
  await see(/^No images/);
  expect([cachedFiles(), await imagesOf(patient)]).toEqual([[], []]);
});

test("a half-filled entry is kept, and survives its template changing under it", async () => {
  const score = { key: "score", label: "Score", type: "number" };
  const site = { key: "site", label: "Site", type: "text" };
  const template = await ward.admin.post("/templates", {
    kind: "assessment",
    name: "Pain",
    fields: [score, site],
  });
  const { id: patientId } = await ward.admit();
  await openApp(ward.nurse);
  await goTo("Assessments", { patientId });
  await tap("Add assessment");
  await tap("Pain");
  await tap("Document: Pain");
  await type("Score", "0");
  await type("Site", "Knee");
  const keptValues = () =>
    useDrafts.getState().drafts.map(({ body }) => body.values);
  await waitFor(() =>
    expect(keptValues()).toEqual([{ score: "0", site: "Knee" }]),
  );

  await ward.admin.patch(`/templates/${template.id}`, {
    fields: [{ ...score, label: "Score at rest" }],
  });
  await tap("Save");
  await see(/This form was changed/);
  await screen.findByLabelText("Score at rest");
  await tap("Save");
  await screen.findByRole("button", { name: "History: Pain" });
  const { items } = await ward.nurse.get(`/patients/${patientId}/entries`);
  expect(items.map(({ values }) => values)).toEqual([{ score: 0 }]);
  await waitFor(() => expect(keptValues()).toEqual([]));
});

test("a protocol shows as typed, and its PDF opens in a page that goes nowhere else", async () => {
  const lines = [
    "Give 2*3*4 mg or 2**3**4 mg (c) ~5~~6~~ _x_ 1...2 -- &lt; \\*",
    "> 5 mmol/L: stop",
    "+ 2 units\n5. First\n10. Second\n   - 3 mL\n---",
    "![x](https://example.com/x.png) <b>",
    "| a | b |\n|---|---|\n| 1 | 2 | 3 mg |",
  ];
  const body = ["# Dosing", "**Never** bolus", ...lines].join("\n\n");
  const { id } = await ward.admin.post("/protocols", {
    title: "Heparin",
    body,
  });
  const pdf = "%PDF-1.4\n%%EOF";
  const form = new FormData();
  form.append("file", new Blob([pdf]), "heparin.pdf");
  await ward.admin.post(`/protocols/${id}/pdf`, form);
  await openApp(ward.nurse);
  await goTo("Protocol", { protocolId: id });
  for (const line of ["Dosing", "Never", ...lines]) await see(line);

  await tap("PDF", "tab");
  const view = await screen.findByTestId("pdf");
  fireEvent(view, "load");
  await waitFor(() =>
    expect(page.injectJavaScript).toHaveBeenCalledWith(
      expect.stringContaining(btoa(pdf)),
    ),
  );
  expect(
    view.props.onShouldStartLoadWithRequest({ url: "https://example.com" }),
  ).toBe(false);
});
