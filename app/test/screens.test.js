import fs from "node:fs";
import path from "node:path";
import glyphs from "@react-native-vector-icons/ionicons/glyphmaps/Ionicons.json";
import { act, screen, waitFor } from "@testing-library/react-native";
import { furnishScreens } from "../../testing/screenRecords";
import * as theme from "../src/constant/theme";
import { ALERT_TARGETS } from "../src/navigation/alertTargets";
import { navigationRef } from "../src/navigation/navigationRef";
import { ROUTES, routesFor } from "../src/navigation/routes";
import { TAB_ICONS } from "../src/navigation/tabs";
import { queryClient } from "../src/services/queryClient";
import { goTo, openApp, server } from "./support/phone";

const SOURCE = path.join(__dirname, "../src");
const sources = fs
  .readdirSync(SOURCE, { recursive: true })
  .filter((file) => file.endsWith(".js"))
  .map((file) => fs.readFileSync(path.join(SOURCE, file), "utf8"));

/** Every first group of `pattern` in the app's source. Finding none means that it has gone stale. */
const named = (pattern) => {
  const names = sources.flatMap((source) =>
    [...source.matchAll(pattern)].map(([, name]) => name),
  );
  expect(names).not.toEqual([]);
  return names;
};

test("every navigation target is a screen", () => {
  const targets = [
    ...named(
      /(?:navigation\.(?:navigate|push|replace|popTo)|openScreen)\(\s*"(\w+)"/g,
    ),
    ...named(/\b(?:screen|then): "([A-Z]\w+)"/g),
    ...Object.values(ALERT_TARGETS).map((target) => target({})[0]),
  ];
  const screens = ["Tabs", ...ROUTES.map(({ name }) => name)];
  expect(targets.filter((name) => !screens.includes(name))).toEqual([]);
});

test("every icon exists", () => {
  const icons = [
    ...named(/(?:\bicon(?:=|: | = )|<Icon\s+name=)"([^"]+)"/g),
    ...named(/(?:\bicon=|<Icon\s+name=)\{[^}]*?\? "([^"]+)"/g),
    ...Object.values(TAB_ICONS).flatMap((name) => [name, `${name}-outline`]),
  ];
  expect(icons.filter((name) => !(name in glyphs))).toEqual([]);
});

test.each([
  ...["colors", "tones", "space", "radius", "fonts"].map((group) => [
    group,
    new RegExp(`(?<![.\\w/])${group}\\.(\\w+)`, "g"),
  ]),
  ["tones", /\btone(?:=|: )"(\w+)"/g],
  ["textStyles", /<AppText[^>]*?variant="(\w+)"/g],
])("the theme has all %s that match %s", (group, pattern) => {
  expect(named(pattern).filter((name) => !(name in theme[group]))).toEqual([]);
});

const failedReads = () =>
  queryClient
    .getQueryCache()
    .findAll({ type: "active" })
    .flatMap(({ queryKey, state }) =>
      state.error ? [`${queryKey}: ${state.error.message}`] : [],
    );

// A held message needs the feed (e2e/feed.test.js opens one), and a phlebotomist may read only
// a result that was escalated to them.
const isFurnished = (name, role) =>
  name !== "HeldMessage" &&
  !(name === "CriticalResult" && role === "phlebotomist");

const backToTabs = () =>
  act(() => {
    const state = navigationRef.getRootState();
    navigationRef.resetRoot({ ...state, index: 0, routes: [state.routes[0]] });
  });

test.each([
  ["clinician", "nurse"],
  ["phlebotomist", "phlebotomist"],
  ["admin", "admin"],
])("every screen opens for the %s role", async (role, person) => {
  const ward = await furnishScreens(server);
  const list =
    role === "phlebotomist"
      ? {}
      : await ward[person].post("/patient-lists", { name: "Round" });
  const ids = {
    Order: ward.order.id,
    PatientForm: ward.patient.id,
    UserForm: ward.nurse.id,
    UnitForm: ward.unit.id,
    MedicationForm: ward.medication.id,
    TemplateForm: ward.template.id,
    ProtocolForm: ward.protocol.id,
  };
  await openApp(ward[person]);

  for (const { name } of routesFor(role).filter((route) =>
    isFurnished(route.name, role),
  )) {
    await goTo(name, { ...ward.params, listId: list.id, id: ids[name] });
    await waitFor(
      () => {
        expect(queryClient.isFetching()).toBe(0);
        expect(screen.queryByText("Loading…")).toBeNull();
      },
      { interval: 10 },
    );
    expect({
      name: navigationRef.getCurrentRoute().name,
      headed: screen.queryAllByRole("heading", { name: /\S/ }).length > 0,
      failed: failedReads(),
    }).toEqual({ name, headed: true, failed: [] });
    if (!(name in TAB_ICONS)) await backToTabs();
  }
});
