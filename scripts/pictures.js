// Redraws docs/screens.png by working through the demo in Chromium.
import sharp from "sharp";
import { launchChromium } from "../e2e/support/chromium.js";
import { createPhone } from "../e2e/support/phone.js";
import { spawnServer } from "../testing/command.js";
import { inRoot } from "./run.js";

const [WIDTH, HEIGHT, GAP] = [390, 780, 20];

const server = await spawnServer(["demo"]);
const browser = await launchChromium();
const phone = await createPhone(browser, server.url);
const pictures = [];

const capture = async (words) => {
  await phone.see(words);
  await phone.page.waitForTimeout(600);
  pictures.push(await phone.page.screenshot());
};

const pick = async (name) => {
  await phone.tap("Demo codes");
  await phone.page
    .getByRole("dialog")
    .getByRole("button", { name })
    .first()
    .click();
};

await phone.signIn("clinician");
await capture("OKAFOR, Ruth");

await phone.tap(/^Critical result/);
await phone.see("6.4");
await capture("I'll take this");
await phone.tap("I'll take this");
await phone.gone("I'll take this");
await phone.tap(/^Back$/);

await phone.tap("Scan a wristband");
await pick("TRAN, Minh");
await phone.see("Scan medication");
await pick("hydrOXYzine");
await capture("Medication does not match order.");
await phone.tap("Scan again");
await pick("hydrALAZINE");
await capture("Confirm dose");
await phone.tap("Record as given");
await phone.see("Recorded as given");
await phone.tap(/^Back$/);

await phone.tap("Collections", "tab");
await phone.tap(/OKAFOR, Ruth/);
await pick("OKAFOR, Ruth");
await capture("Scan tube 1 of 3");

await sharp({
  create: {
    width: pictures.length * (WIDTH + GAP) + GAP,
    height: HEIGHT + 2 * GAP,
    channels: 3,
    background: "#DFE3EA",
  },
})
  .composite(
    pictures.map((input, index) => ({
      input,
      left: GAP + index * (WIDTH + GAP),
      top: GAP,
    })),
  )
  .png({ palette: true })
  .toFile(inRoot("docs/screens.png"));
await browser.close();
await server.stop();
