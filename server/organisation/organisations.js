import { randomBytes } from "node:crypto";
import { newId } from "../db/rows.js";
import { createUser } from "../users/users.js";

export const presentOrganisation = ({
  id,
  name,
  timeZone,
  version,
  createdAt,
}) => ({ id, name, timeZone, version, createdAt });

/** The organisation that this server was set up for, if it has been. */
export const firstOrganisation = (db) =>
  db
    .selectFrom("organisations")
    .selectAll()
    .orderBy("id")
    .limit(1)
    .executeTakeFirst();

export const createOrganisation = (service, { name, timeZone }, users) => {
  const organisation = {
    id: newId(),
    name,
    timeZone: timeZone ?? Intl.DateTimeFormat().resolvedOptions().timeZone,
    hashKey: randomBytes(32).toString("base64url"),
    createdAt: service.clock.now(),
  };
  return service.write({ organisation }, async (write) => {
    await write.db.insertInto("organisations").values(organisation).execute();
    write.audit("organisation.create", "Organisation", organisation);
    for (const user of users) await createUser(write, user);
    await write.emit("organisationCreated", { organisation });
    return organisation;
  });
};

const LOCAL_USERS = [
  { authSubject: "admin", displayName: "Local Admin", role: "admin" },
  {
    authSubject: "clinician",
    displayName: "Local Clinician",
    role: "clinician",
  },
  {
    authSubject: "cosigner",
    displayName: "Local Co-signer",
    role: "clinician",
    canCosign: true,
  },
  {
    authSubject: "phlebotomist",
    displayName: "Local Phlebotomist",
    role: "phlebotomist",
  },
];

/** Without single sign-on, an empty database gets an organisation and the four local users. */
export const ensureLocalOrganisation = async (service) => {
  if (await firstOrganisation(service.db)) return;
  try {
    await createOrganisation(service, { name: "My organisation" }, LOCAL_USERS);
  } catch (error) {
    // Another process that started at the same moment got there first.
    if (error.check !== "duplicate") throw error;
  }
};
