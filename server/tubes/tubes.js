import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { tubeFinder, tubeKey, tubeKeys } from "@bedside/rules/tubes";
import { changedFields } from "../audit/changedFields.js";
import { insertRow, newId, ownRows, updateVersioned } from "../db/rows.js";
import { USUAL_TUBES } from "./usualTubes.js";

export const readCatalogue = (context) =>
  ownRows(context, "tubes").selectAll().orderBy("id").execute();

export const loadTubeFinder = async (context) =>
  tubeFinder(await readCatalogue(context));

export const stockUsualTubes = (write) =>
  write.db
    .insertInto("tubes")
    .values(
      USUAL_TUBES.map((tube) => ({ ...tube, id: newId(), orgId: write.orgId })),
    )
    .execute();

const requireSound = async (write, tube) => {
  if (tube.maxVolumeMl < tube.volumeMl) {
    throw Refusal.ofField("maxVolumeMl", "Cannot be under the usual volume.");
  }
  // Without this lock, two admins could give two tubes the same name.
  await sql`select pg_advisory_xact_lock(hashtext('tubes'))`.execute(write.db);
  const others = (await readCatalogue(write)).filter(
    ({ id }) => id !== tube.id,
  );
  for (const name of [tube.name, ...tube.aliases]) {
    const taken = others.find((other) =>
      tubeKeys(other).includes(tubeKey(name)),
    );
    if (!taken) continue;
    throw Refusal.ofField(
      name === tube.name ? "name" : "aliases",
      `"${name}" already means the ${taken.name} tube.`,
      "duplicate",
    );
  }
};

export const createTube = async (write, fields) => {
  await requireSound(write, fields);
  const tube = await insertRow(write, "tubes", fields);
  write.audit("tube.create", "Tube", tube);
  write.changed("specimens");
  return tube;
};

export const changeTube = async (write, before, changes) => {
  const edited = { ...before, ...changes };
  // Pending orders name their tube, so its old name must keep working.
  const aliases = tubeKeys(edited).includes(tubeKey(before.name))
    ? edited.aliases
    : [...edited.aliases, before.name];
  await requireSound(write, { ...edited, aliases });
  const tube = await updateVersioned(write, "tubes", before.id, {
    ...changes,
    aliases,
  });
  write.audit("tube.change", "Tube", tube, changedFields(before, tube));
  write.changed("specimens");
  return tube;
};
