import assert from "node:assert/strict";
import fs from "node:fs/promises";
import { readPdf } from "../testing/printedLabels.js";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

const server = await standIn();

const THREE_TUBES = [
  { test: "Blood count", tubeType: "EDTA", volumeMl: 4 },
  { test: "PT/INR", tubeType: "citrate", volumeMl: 2.7 },
  { test: "Metabolic panel", tubeType: "SST", volumeMl: 5 },
];

const admitWithTubes = async (ward, fields, tubes) => {
  const patient = await ward.admit(fields);
  const specimens = [];
  for (const tube of tubes) {
    specimens.push((await ward.orderLab(patient, tube)).specimenOrder);
  }
  return { patient, specimens };
};

const specimensOf = async ({ admin }, { id }) =>
  (await admin.get(`/patients/${id}/specimens`)).specimens;

journey(
  "three tubes take four scans and at most four taps",
  async (openPhone) => {
    const ward = await createWard(server);
    const { patient, specimens } = await admitWithTubes(
      ward,
      { allergies: ["Penicillin"], resusStatus: "DNR", bed: "4W-12" },
      THREE_TUBES,
    );
    const next = await admitWithTubes(
      ward,
      { name: "TRAN, Minh", bed: "4W-14" },
      [
        {
          test: "Troponin",
          tubeType: "green",
          priority: "stat",
          dueAt: await server.time(-20),
        },
      ],
    );
    await ward.admit({ name: "TRAN, Linh" });
    const [lavender, blue, gold] = specimens;
    const phone = await openPhone(server, ward.phlebotomist);
    await phone.see("Bring 4 tubes");
    await phone.shot("collections");

    await phone.tap(/OKAFOR, Ruth/);
    await phone.scan(patient.wristbandCode, { until: "Scan tube 1 of 3" });
    for (const [tube, then] of [
      [blue, "Scan tube 2 of 3"],
      [gold, "Scan tube 3 of 3"],
      [lavender, "3 tubes collected."],
    ]) {
      await phone.scan(tube.labelCode, { until: "Confirm tube" });
      if (tube === gold) await phone.shot("collect-confirm");
      await phone.tap("Mark collected");
      await phone.see(then);
      if (tube === blue) await phone.shot("collect-scan");
    }
    assert.deepEqual([phone.scans, phone.taps], [4, 4]);

    await Promise.all([
      phone.page.waitForResponse(/\/notes$/),
      phone.tap("Difficult draw", "checkbox"),
    ]);
    await phone.shot("collect-finished");
    for (const { status, drawNotes } of await specimensOf(ward, patient)) {
      assert.deepEqual([status, drawNotes], ["collected", ["difficult draw"]]);
    }
    await phone.scan(next.patient.wristbandCode, {
      until: "Scan the Green label",
    });
  },
);

journey(
  "a long worklist mounts few rows, even after it was out of sight",
  async (openPhone) => {
    const ward = await createWard(server);
    for (let count = 0; count < 40; count++)
      await admitWithTubes(ward, {}, [{}]);
    const phone = await openPhone(server, ward.phlebotomist);
    await phone.control(/OKAFOR.*B1(?!\d)/).click();
    await phone.see("Scan the wristband");
    await phone.tap(/^Back$/);
    await phone.tap("Profile", "tab");
    await phone.tap("Collections", "tab");
    await phone.see("Bring 40 tubes");
    assert.ok((await phone.text("OKAFOR, Ruth").count()) < 25);
  },
);

journey(
  "a wrong label is refused, and a label that we print collects",
  async (openPhone) => {
    const ward = await createWard(server);
    const { patient, specimens } = await admitWithTubes(
      ward,
      {},
      THREE_TUBES.slice(0, 2),
    );
    const stranger = await admitWithTubes(ward, { name: "LINDQVIST, Anders" }, [
      {},
    ]);
    const phone = await openPhone(server, ward.phlebotomist);

    await phone.tap(/OKAFOR, Ruth/);
    await phone.tap("Labels and history");
    const [download] = await Promise.all([
      phone.page.waitForEvent("download"),
      phone.tap("Print labels"),
    ]);
    const [blueLabel] = await readPdf(
      await fs.readFile(await download.path(), "base64"),
    );
    await phone.tap(/^Back$/);

    await phone.scan(patient.wristbandCode, { until: "Scan tube 1 of 2" });
    await phone.scan(stranger.specimens[0].labelCode, {
      until: "This label belongs to another patient.",
    });
    await phone.shot("collect-wrong-label");
    await phone.tap("Scan again");
    await phone.scan(specimens[0].labelCode, { until: "Switch to Lavender" });
    await phone.shot("collect-other-tube");
    await phone.tap("Scan again");

    await phone.holdUp(await blueLabel.toPng());
    await phone.type("Volume drawn", "2");
    await phone.type("Note", "Vein collapsed");
    await phone.shot("collect-caution");
    await phone.tap("Accept and mark collected");
    await phone.see("Scan tube 2 of 2");
    await phone.holdUp(null);

    await phone.tap(/^Not collected$/);
    await phone.tap("No access", "radio");
    await phone.shot("collect-not-collected");
    await phone.tap("Record as not collected");
    await phone.tap("Order a redraw");
    await phone.tap("Order redraw");
    await phone.see("Redraw ordered");
    await phone.tap("Close");
    await phone.tap("Labels and history");
    await phone.see("Near miss: label");
    await phone.shot("specimens");

    const saved = await specimensOf(ward, patient);
    assert.deepEqual(
      saved.map(({ status }) => status),
      ["notCollected", "collected", "pending"],
    );
    assert.equal(saved[1].collectedBy, ward.phlebotomist.id);
    assert.equal(
      saved[1].events.filter(({ check }) => check === "label").length,
      2,
    );
  },
);
