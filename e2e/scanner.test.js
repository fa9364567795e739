import assert from "node:assert/strict";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

const server = await standIn();
const { nurse, admit } = await createWard(server);
await admit({ allergies: ["Penicillin"], resusStatus: "DNR" });

const GS = "\u001d";
const UNKNOWN = "No patient has this wristband.";

const openScanner = async (openPhone) => {
  const phone = await openPhone(server, nurse);
  const reads = [];
  phone.page.on("request", (request) => {
    if (request.url().endsWith("/by-wristband"))
      reads.push(request.postDataJSON().wristbandCode);
  });
  await phone.see("OKAFOR, Ruth");
  await phone.shot("patient-list");
  await phone.tap("Scan a wristband");
  await phone.see("Scan the wristband");
  return { phone, reads };
};

journey("the camera reads each kind of barcode once", async (openPhone) => {
  const { phone, reads } = await openScanner(openPhone);
  await phone.shot("scanner");
  const barcodes = [
    ["code128", "00123", "00123"],
    ["upca", "300694200305", "0300694200305"],
    [
      "gs1datamatrix",
      "(01)00300694200305(10)A1(17)300630",
      `010030069420030510A1${GS}17300630`,
    ],
    ["databaromni", "(01)00300694200305", "0100300694200305"],
    ["qrcode", "ward/7", "ward/7"],
  ];
  for (const [symbology, code] of barcodes) {
    await phone.scan(code, { symbology, until: UNKNOWN });
    await phone.page.waitForTimeout(250);
    await phone.tap("Scan again");
  }
  assert.deepEqual(
    reads,
    barcodes.map(([, , read]) => read),
  );
});

journey(
  "a scanner that types is heard, and a person is not",
  async (openPhone) => {
    const { phone, reads } = await openScanner(openPhone);
    const { keyboard } = phone.page;
    await keyboard.type("slow", { delay: 150 });
    await keyboard.press("Tab");
    await keyboard.type("]C0A-LONG-WRISTBAND-CODE-0123456789");
    await keyboard.press("Enter");
    await phone.see(UNKNOWN);
    assert.deepEqual(reads, ["]C0A-LONG-WRISTBAND-CODE-0123456789"]);
  },
);
