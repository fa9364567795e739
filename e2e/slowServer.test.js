import assert from "node:assert/strict";
import { standIn } from "../testing/standIn.js";
import { createWard } from "../testing/ward.js";
import { journey } from "./support/journey.js";

const server = await standIn();
const { nurse, admit } = await createWard(server);
await admit({ name: "FIRST, Ada", allergies: ["Latex"] });
await admit({ name: "SECOND, Bea" });

journey(
  "a late reply stays with its own patient, and after 10 seconds the cache is marked",
  async (openPhone) => {
    const phone = await openPhone(server, nurse);
    await phone.tap(/SECOND/);
    await phone.see("Allergies not recorded");
    await phone.tap(/^Back$/);

    await server.setConditions({ delayMs: 1000 });
    const lateReply = phone.page.waitForResponse(async (reply) =>
      (await reply.text()).includes("Latex"),
    );
    await phone.tap(/FIRST/);
    await phone.tap(/^Back$/);
    await phone.tap(/SECOND/);
    await lateReply;
    await phone.see("Allergies not recorded");
    assert.equal(await phone.text(/Latex|FIRST/).count(), 0);

    await server.setConditions({ delayMs: 60_000 });
    await phone.tap(/^Medications/);
    await phone.see(/Last updated \d\d:\d\d/);
    await phone.see("Connection needed to record.");
  },
);
