import assert from "node:assert/strict";
import { seedDemo } from "../server/demo/seed.js";
import { standIn } from "../testing/standIn.js";
import { journey } from "./support/journey.js";

const server = await standIn({ mode: "demo", seed: seedDemo });

journey(
  "a newcomer gives a dose with the demo's page of barcodes",
  async (openPhone) => {
    const phone = await openPhone(server);
    // Opened from another machine over plain HTTP, a browser has neither.
    await phone.context.addInitScript(() => {
      delete Crypto.prototype.randomUUID;
      delete Crypto.prototype.subtle;
    });
    await phone.page.reload();
    await phone.signIn("clinician");
    await phone.see("every person here is invented");
    const sheet = await phone.context.newPage();
    await sheet.goto(`${server.url}/demo/codes`);
    const printed = (hasText) =>
      sheet.locator("figure", { hasText }).first().screenshot();
    const [wristband, wrongPack] = [
      await printed("TRAN, Minh"),
      await printed("hydrOXYzine"),
    ];
    await sheet.close();

    await phone.tap("Scan a wristband");
    await phone.holdUp(wristband);
    await phone.see("Scan medication");
    await phone.holdUp(wrongPack);
    await phone.see("Medication does not match order.");
    await phone.holdUp(null);
    await phone.page.waitForTimeout(250);

    await phone.tap("Scan again");
    await phone.tap("Demo codes");
    await phone.tap("hydrALAZINE");
    await phone.tap("Record as given");
    await phone.see("Recorded as given: hydrALAZINE 25 mg");
    assert.equal(
      (await (await server.signIn("cosigner")).get("/patients")).items.length,
      12,
    );
  },
);
