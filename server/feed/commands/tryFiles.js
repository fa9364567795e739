import { sql } from "kysely";
import { Refusal } from "@bedside/rules/refusals";
import { insertRow, ownRows } from "../../db/rows.js";
import { firstOrganisation } from "../../organisation/organisations.js";
import { startServer } from "../../start.js";
import { Hold } from "../apply/Hold.js";
import {
  admitAs,
  isAdmission,
  unitCodeIn,
  unitsWithCode,
} from "../apply/admissions.js";
import { findTest } from "../apply/labOrder.js";
import { Unreadable } from "../hl7/Unreadable.js";
import { identityIn, splitByPatient } from "../hl7/identity.js";
import { readMessage } from "../hl7/message.js";
import { ordersIn } from "../hl7/orders.js";
import { createTestCode } from "../testCodes.js";
import { sendFiles } from "./sendFiles.js";

const HOST = "127.0.0.1";

const ensureUnit = async (write, code) => {
  const [known] = await unitsWithCode(write, code);
  if (known) return known;
  const unit = await insertRow(write, "units", {
    name: code,
    feedCodes: [code],
  });
  await sql`update users set "unitIds" = "unitIds" || ${unit.id}::uuid where role <> 'admin'`.execute(
    write.db,
  );
  return unit;
};

/** Sets up what a hospital would already have. Drugs are never invented. */
const setUpFor = async (write, message) => {
  const unit = await ensureUnit(write, unitCodeIn(message) || "Ward");
  const isLabOrder = /^(ORM|OML)/.test(message.type);
  for (const order of isLabOrder ? ordersIn(message) : []) {
    if (!order.sentCode || (await findTest(write, order))) continue;
    const { sentCode: code, name } = order;
    await createTestCode(write, { code, name, tubeType: "Gold", volumeMl: 5 });
  }
  const identity = identityIn(message.segments);
  const known = await ownRows(write, "patients")
    .select("id")
    .where("mrn", "=", identity.mrn)
    .executeTakeFirst();
  if (known || isAdmission(message)) return;
  await admitAs(write, identity, { unitId: unit.id, bed: "1" });
};

const CHART = sql`
  select concat_ws(' | ', mrn, name, dob, sex, bed, status, allergies) as line from patients
  union all
  select concat_ws(' | ', name, value, unit, "rangeText", flag, status, case when critical then 'critical' end) from results
  union all
  select concat_ws(' | ', kind, text, status) from orders`;

/** Runs messages through a stand-in of its own, which is gone afterwards. */
export const tryFiles = async (paths, { empty, chart }) => {
  const server = await startServer({
    mode: "stand-in",
    host: HOST,
    port: 0,
    mllpPort: 0,
    mllpEnv: {},
  });
  const { service } = server;
  const organisation = await firstOrganisation(service.db);

  const before = async (bytes) => {
    try {
      for (const message of splitByPatient(readMessage(bytes))) {
        await service.write({ organisation }, (write) =>
          setUpFor(write, message),
        );
      }
    } catch (error) {
      // The feed's answer names the same problem.
      if (![Unreadable, Hold, Refusal].some((kind) => error instanceof kind))
        throw error;
    }
  };

  let alerted = 0;
  const after = async () => {
    const { rows } =
      await sql`select count(distinct "refId") from alerts where kind = 'critical'`.execute(
        service.db,
      );
    const fresh = rows[0].count - alerted;
    alerted += fresh;
    return fresh > 0 ? [`critical alerts: ${fresh}`] : [];
  };

  try {
    const address = { host: HOST, port: service.feed.port };
    const accepted = await sendFiles(paths, address, {
      before: empty ? null : before,
      after,
    });
    if (chart) {
      for (const { line } of (await CHART.execute(service.db)).rows)
        console.log(line);
    }
    return accepted;
  } finally {
    await server.stop(0);
  }
};
