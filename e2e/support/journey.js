import assert from "node:assert/strict";
import { after, test } from "node:test";
import { launchChromium } from "./chromium.js";
import { createPhone } from "./phone.js";

const browser = await launchChromium();
after(() => browser.close());

/**
 * A test that gets `openPhone(server, staff?, contextOptions?)`. It fails on a page error, an
 * accessibility fault or an outside request, and leaves a screenshot of each phone if it fails.
 */
export const journey = (name, steps) =>
  test(name, async () => {
    const phones = [];
    const openPhone = async (server, staff, options) => {
      const phone = await createPhone(browser, server.url, options);
      phones.push(phone);
      if (staff) await phone.signIn(staff.user.authSubject);
      return phone;
    };
    const faults = () => phones.flatMap((phone) => phone.faults);
    try {
      await steps(openPhone);
    } catch (error) {
      for (const [index, phone] of phones.entries()) {
        await phone.shot(
          `failed-${name.replace(/\W+/g, "-").slice(0, 40)}-${index}`,
        );
      }
      error.message += faults()
        .map((fault) => `\n${fault}`)
        .join("");
      throw error;
    } finally {
      await Promise.all(phones.map(({ context }) => context.close()));
    }
    assert.deepEqual(faults(), []);
  });
