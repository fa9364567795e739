import {
  createWard,
  goTo,
  openApp,
  see,
  server,
  tap,
  type,
  uniqueCode,
} from "./support/phone";

test("an admin sees that the feed is silent, and adds a test code", async () => {
  const { admin } = await createWard(server);
  await openApp(admin);
  await goTo("HeldMessages");
  await see(/No message has arrived yet/);
  await see("No held messages.");

  const code = uniqueCode("T");
  await goTo("TestCodeForm", { draft: { tubeType: "Gold" } });
  await type("Code", code);
  await type("Name", "Thyrotropin");
  await type("Volume in mL", "3,5");
  await tap(/^Save/);
  await see("Saved.");
  const { items } = await admin.post("/test-codes/search", { text: code });
  expect(items).toMatchObject([{ tubeType: "Gold", volumeMl: 3.5 }]);
});
