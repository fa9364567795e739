import assert from "node:assert/strict";
import { feedWard } from "../testing/feed.js";
import { obx, oml, oru, person } from "../testing/hl7.js";
import { journey } from "./support/journey.js";

const { server, admin, nurse, phlebotomist, send, admitByFeed } =
  await feedWard();

journey(
  "from admission over MLLP to a critical result on the nurse's screen",
  async (openPhone) => {
    const [ward, lab] = await Promise.all(
      [nurse, phlebotomist].map((staff) => openPhone(server, staff)),
    );
    const who = await admitByFeed({}, ["AL1|1|DA|^Penicillin"]);
    await ward.see("Varga, Ilse");
    await ward.see(/not recorded/i);

    const label = "26005417";
    await send(
      oml(who, { placer: "1", label }, { placer: "2", label, test: "MG" }),
    );
    await lab.tap(/Varga, Ilse/);
    await lab.scan(who.mrn, { until: "Scan tube 1 of 1" });
    await lab.scan(label, { until: "Confirm tube" });
    await lab.tap("Mark collected");
    await lab.see("1 tube collected.");

    await send(oru(who, [obx({ 5: "6.4", 8: "HH" })], { placer: "1" }));
    await ward.tap(/Critical result, bed 12-A/);
    await ward.see("6.4");
    await ward.see(/Drawn/);
    await ward.shot("feed-critical-result");
  },
);

journey(
  "held messages show on the chart until an admin fixes or dismisses them",
  async (openPhone) => {
    const who = await admitByFeed({ name: "Brandt^Otto" });
    const [ward, desk] = await Promise.all(
      [nurse, admin].map((staff) => openPhone(server, staff)),
    );
    await ward.tap(/Brandt, Otto/);
    await ward.see("Recent results");
    await send(oml(who, { placer: "3", test: "TSH^Thyrotropin" }));
    await send(
      oru(person({ name: "Quill^Ada" }), [obx({ 5: "7.1", 8: "HH" })]),
    );
    await ward.see(/^Lab order: Thyrotropin \(/);
    await ward.shot("feed-incomplete-chart");

    await desk.tap("Admin", "tab");
    await desk.tap(/Hospital feed/);
    await desk.see(/^Last message/);
    await desk.see("Unknown patient");
    await desk.shot("feed-held-messages");
    await desk.tap(/Quill, Ada/);
    await desk.see("Critical, and on no chart");
    await desk.shot("feed-held-critical");
    await desk.tap(/^Dismiss$/);
    await desk.type("Reason", "Outpatient. Phoned the clinic.");
    await desk.tap("Dismiss message");
    await desk.see("Why it was dismissed");
    await desk.gone(/It could not be filed/);
    await desk.tap("Back");

    await desk.tap(/Unknown test/);
    await desk.tap(/^Replay$/);
    await desk.see(/^Still held/);
    await desk.tap(/Add the code with its tube/);
    await desk.tap("New test code");
    await desk.type("Code", "TSH");
    await desk.type("Name", "Thyrotropin");
    await desk.choose("Tube", "Gold");
    await desk.type("Volume in mL", "3,5");
    await desk.shot("feed-test-code");
    await desk.tap(/^Save/);
    await desk.tap("Done");
    await desk.tap("Back");
    await desk.tap(/^Replay$/);
    await desk.gone("What to do");
    await ward.gone("This chart is incomplete");
    assert.equal((await admin.get("/feed")).heldCount, 0);
  },
);
