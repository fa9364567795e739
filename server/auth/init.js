import { z } from "zod";
import { problemsByField } from "@bedside/rules/forms/fields";
import { organisationForm, userForm } from "@bedside/rules/forms/records";
import { StartupError } from "../cli/StartupError.js";
import { dataOption, storageSettings } from "../cli/options.js";
import {
  createOrganisation,
  firstOrganisation,
} from "../organisation/organisations.js";
import { openService } from "../service/service.js";
import { changeUser, createUser } from "../users/users.js";

const INIT = "init";

const initForm = z.object({
  "--organisation": organisationForm.shape.name,
  "--admin": userForm.shape.authSubject,
  "--time-zone": organisationForm.shape.timeZone.optional(),
});

/** True for an organisation or an administrator that `bedside init` set up. */
export const wasNamedByInit = async (db, { id }) =>
  Boolean(
    await db
      .selectFrom("auditLog")
      .select("id")
      .where("entityId", "=", id)
      .where("action", "=", INIT)
      .executeTakeFirst(),
  );

/** The organisation of this name, or else the one that local sign-in made. */
const existingOrganisation = async (db, name) => {
  const named = await db
    .selectFrom("organisations")
    .selectAll()
    .where(({ eb, fn, val }) =>
      eb(fn("lower", ["name"]), "=", fn("lower", [val(name)])),
    )
    .executeTakeFirst();
  if (named) return named;
  const first = await firstOrganisation(db);
  return first && !(await wasNamedByInit(db, first)) ? first : null;
};

/** Creates or takes over an organisation, and makes `subject` an active administrator of it. */
export const initialise = async (service, { name, subject, timeZone }) => {
  const existing = await existingOrganisation(service.db, name);
  const known = await service.db
    .selectFrom("users")
    .selectAll()
    .where("authSubject", "=", subject)
    .executeTakeFirst();
  if (known && known.orgId !== existing?.id) {
    throw new StartupError(`${subject} belongs to another organisation.`);
  }
  const organisation =
    existing ?? (await createOrganisation(service, { name, timeZone }, []));
  const settings = { name, timeZone: timeZone ?? organisation.timeZone };
  await service.write({ organisation }, async (write) => {
    await write.db
      .updateTable("organisations")
      .set((row) => ({ ...settings, version: row("version", "+", 1) }))
      .where("id", "=", organisation.id)
      .execute();
    const admin = known
      ? await changeUser(write, known, { role: "admin", active: true })
      : await createUser(write, {
          authSubject: subject,
          displayName: subject,
          role: "admin",
        });
    write.audit(INIT, "Organisation", organisation, settings);
    write.audit(INIT, "User", admin);
  });
  return { ...settings, created: !existing };
};

const runInit = async (options) => {
  const { data, error } = initForm.safeParse({
    "--organisation": options.organisation,
    "--admin": options.admin,
    "--time-zone": options.timeZone,
  });
  if (error) {
    throw new StartupError(
      Object.entries(problemsByField(error))[0].join(": "),
    );
  }
  const subject = data["--admin"];
  const service = await openService(storageSettings(options));
  const { name, timeZone, created } = await initialise(service, {
    name: data["--organisation"],
    subject,
    timeZone: data["--time-zone"],
  }).finally(service.close);
  console.log(
    `${created ? "Created" : "Kept the records of"} ${name} (${timeZone}), with ${subject} as administrator.`,
  );
};

export const addInitCommand = (program) =>
  program
    .command("init")
    .description("create the organisation and its first administrator")
    .requiredOption("--organisation <name>", "the organisation's name")
    .requiredOption(
      "--admin <subject>",
      "the administrator's subject at the identity provider",
    )
    .option("--time-zone <zone>", "such as Europe/London; else this machine's")
    .addOption(dataOption())
    .action(runInit);
