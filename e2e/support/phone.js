import { fileURLToPath } from "node:url";
import axe from "axe-core";
import { drawBarcode, installCamera } from "./camera.js";

const SCREENSHOTS = fileURLToPath(new URL("../screenshots/", import.meta.url));
const WCAG = ["wcag2a", "wcag2aa", "wcag21a", "wcag21aa"];

const isLocal = (url) =>
  !/^(http|ws)/.test(url) || new URL(url).hostname === "127.0.0.1";

/** A phone-sized browser on the web build. Whatever goes wrong in it collects in `faults`. */
export const createPhone = async (browser, url, options = {}) => {
  const context = await browser.newContext({
    viewport: { width: 390, height: 780 },
    hasTouch: true,
    permissions: ["camera", "notifications"],
    ...options,
  });
  context.setDefaultTimeout(20_000);
  await context.addInitScript(installCamera);
  const page = await context.newPage();
  const faults = [];
  await context.route(
    (address) => !isLocal(address.href),
    (route) => {
      faults.push(`Request to an outside host: ${route.request().url()}`);
      return route.abort();
    },
  );
  page.on("pageerror", (error) => faults.push(error.stack ?? error.message));
  page.on("console", (message) => {
    if (
      /Content Security Policy|was not handled by any navigator/.test(
        message.text(),
      )
    )
      faults.push(message.text());
  });
  await page.goto(url);

  // The last match is in the sheet, if one is open.
  const shown = (locator) => locator.filter({ visible: true }).last();
  const text = (words) => page.getByText(words).filter({ visible: true });
  const control = (name, role = "button") =>
    shown(page.getByRole(role, { name }));
  const field = (label) => shown(page.getByLabel(label, { exact: true }));

  const phone = {
    ...{ page, context, faults, text, control, field },
    taps: 0,
    scans: 0,
    see: (words) => text(words).first().waitFor(),
    gone: (words) => text(words).first().waitFor({ state: "hidden" }),
    tap: async (name, role) => {
      phone.taps += 1;
      await control(name, role).click();
    },
    type: (label, value) => field(label).fill(value),
    choose: (label, option) => field(label).selectOption({ label: option }),
    /** Puts a picture in front of the camera, or takes it away. */
    holdUp: (picture) =>
      page.evaluate(
        (bytes) => window.holdUp(bytes),
        picture ? [...picture] : null,
      ),
    /** Shows the camera a real barcode until the words in `until` appear. */
    scan: async (code, { until, symbology }) => {
      phone.scans += 1;
      await phone.holdUp(await drawBarcode(code, symbology));
      await phone.see(until);
      await phone.holdUp(null);
    },
    signIn: async (subject) => {
      await phone.type("User name", subject);
      await control(/^Sign in$/).click();
      await control("Profile", "tab").waitFor();
    },
    /** Saves e2e/screenshots/NAME.png, and checks the screen's accessibility. */
    shot: async (name) => {
      await page.screenshot({ path: `${SCREENSHOTS}${name}.png` });
      await page.evaluate(`window.axe || (() => { ${axe.source} })(), null`);
      const { violations } = await page.evaluate(
        (runOnly) => window.axe.run({ runOnly }),
        WCAG,
      );
      for (const { id, nodes } of violations) {
        faults.push(`${name}: ${id} at ${nodes[0].html.slice(0, 200)}`);
      }
    },
  };
  return phone;
};
