import assert from "node:assert/strict";
import { after } from "node:test";
import { connectFeed } from "../server/feed/mllp/client.js";
import { adt, person } from "./hl7.js";
import { standIn } from "./standIn.js";
import { createWard, uniqueCode } from "./ward.js";

/** A stand-in with its feed on, a ward that the feed knows, and one connection to it. */
export const feedWard = async (settings) => {
  const server = await standIn({ mllpPort: 0, mllpEnv: {}, ...settings });
  const ward = await createWard(server);
  const { admin, unit } = ward;
  const unitCode = uniqueCode("U");
  await admin.patch(`/units/${unit.id}`, { feedCodes: [unitCode] });
  const tests = [
    ["BMP", "Metabolic panel", "Gold"],
    ["MG", "Magnesium", "Gold"],
    ["CBC", "Blood count", "Lavender"],
  ];
  for (const [code, name, tubeType] of tests) {
    await admin.post("/test-codes", { code, name, tubeType, volumeMl: 4 });
  }
  const { port } = server.service.feed;
  const feed = await connectFeed({ port });
  after(feed.close);

  /** Resolves to the acknowledgement's text, such as "applied: Admitted". */
  const send = async (text) => (await feed.send(text)).text;
  const chartOf = async ({ mrn }) => {
    const [found] = (await admin.post("/patients/search", { text: mrn })).items;
    return found && admin.get(`/patients/${found.id}`);
  };
  const admitByFeed = async (fields, more) => {
    const who = person(fields);
    await send(adt("A01", who, `${unitCode}^12^A`, more));
    return { ...who, id: (await chartOf(who)).id };
  };
  const applied = async (text) => assert.match(await send(text), /^applied/);
  const held = async (text, problem) => {
    const outcome = await send(text);
    assert.match(outcome, /^held/);
    assert.match(outcome, problem);
    return (await admin.get("/feed/messages?limit=200")).items.at(-1);
  };
  const replay = async ({ id }) =>
    (await admin.post(`/feed/messages/${id}/replay`)).items;
  const alertsOf = async (user, { id }, kind) =>
    (await user.get("/alerts")).items.filter(
      (alert) =>
        [alert.patientId, alert.refId].includes(id) && alert.kind === kind,
    );
  const missingFrom = async (who) =>
    (await chartOf(who)).heldMessages.flatMap(({ missing }) => missing);
  const medOrdersOf = async (who) =>
    (await chartOf(who)).orders.map(({ medOrder }) => medOrder);
  return {
    ...ward,
    ...{ server, port, feed, unitCode, send, chartOf, admitByFeed },
    ...{ applied, held, replay, alertsOf, missingFrom, medOrdersOf },
  };
};
