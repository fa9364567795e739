import assert from "node:assert/strict";
import { furnishScreens } from "../testing/screenRecords.js";
import { standIn } from "../testing/standIn.js";
import { journey } from "./support/journey.js";
import { cutOffText, enlargeText } from "./support/largeText.js";

const server = await standIn();

journey(
  "nothing is cut off on the smallest phone, with text at 200%, a long name and ten allergies",
  async (openPhone) => {
    const { nurse, patient, medication } = await furnishScreens(server, {
      name: "WOLFESCHLEGELSTEINHAUSEN-NGUYỄN, Александра 美玲 عبد الرحمن",
      resusStatus: "DNR",
      allergies: [
        ...["Penicillin", "Sulfamethoxazole-trimethoprim", "Codeine", "Latex"],
        ...["Ibuprofen", "Peanuts", "Iodinated contrast", "Vancomycin"],
        ...["Shellfish", "Chlorhexidine"],
      ],
    });
    const phone = await openPhone(server, nurse, {
      viewport: { width: 320, height: 568 },
    });
    await phone.page.evaluate(enlargeText, 2);
    const fits = async (words) => {
      await phone.see(words);
      assert.deepEqual(await phone.page.evaluate(cutOffText), []);
    };

    await fits(patient.name);
    await phone.tap("Scan a wristband");
    await phone.scan(patient.wristbandCode, { until: "Scan medication" });
    await fits("10 allergies");
    await phone.scan(medication.barcode, { until: "Confirm dose" });
    await fits("Record as given");
    await phone.shot("large-text-dose");

    await phone.tap(/^10 allergies.*DNR/);
    await phone.page
      .getByRole("dialog")
      .getByText(/Chlorhexidine/)
      .waitFor();
    await fits("Patient details");
    await phone.shot("large-text-allergies");
    await phone.tap("Close");

    await phone.tap(/^Critical result/);
    await fits("I'll take this");
  },
);
