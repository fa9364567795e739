import { sql } from "kysely";
import { lockPatient } from "../patients/lockPatient.js";

const TICK_MS = 1000;
const BATCH_SIZE = 100;

/**
 * A timer kept in a due-time column, so that it survives a restart and fires in one process
 * only. `fire(write, row)` must move or clear the column. A row's patient is locked first.
 */
export const storedTimer =
  ({ table, column, fire }) =>
  async (service) => {
    const dueRows = (db, now) => db.selectFrom(table).where(column, "<=", now);
    const due = await dueRows(service.db, service.clock.now())
      .selectAll()
      .select(
        sql`(select to_jsonb(o) from organisations o where o.id = "orgId")`.as(
          "organisation",
        ),
      )
      .orderBy(column)
      .limit(BATCH_SIZE)
      .execute();

    let fired = 0;
    for (const { id, patientId, organisation } of due) {
      const claimAndFire = async (write) => {
        if (patientId) write.patient = await lockPatient(write, patientId);
        const row = await dueRows(write.db, write.now)
          .selectAll()
          .where("id", "=", id)
          .forUpdate()
          .skipLocked()
          .executeTakeFirst();
        if (row) await fire(write, row);
        return row ? 1 : 0;
      };
      // One bad row must not hold back the rest.
      fired += await service
        .write({ organisation }, claimAndFire)
        .catch((error) => {
          service.log.error({ err: error, table, id }, "timer failed");
          return 0;
        });
    }
    return fired > 0;
  };

/** Work that runs at most once an interval in each process, such as sweeping old rows. */
export const periodicTimer = (interval, run) => {
  const lastRuns = new WeakMap();
  return async (service) => {
    const now = service.clock.now();
    if (now - (lastRuns.get(service) ?? 0) < interval) return false;
    lastRuns.set(service, now);
    await run(service, now);
    return false;
  };
};

/** Runs every feature's timers each second. A timer returns true while it may have more to do. */
export const createTimers = (service) => {
  const timers = service.features.flatMap((feature) => feature.timers ?? []);
  let running = Promise.resolve();
  let nextTick;
  let stopped = false;

  const runOnce = (timer) =>
    timer(service).catch((error) => {
      service.log.error({ err: error }, "timer failed");
      return false;
    });

  const drain = async () => {
    let more = true;
    while (more && !stopped) {
      more = false;
      for (const timer of timers) more = (await runOnce(timer)) || more;
    }
  };

  const runDue = () => (running = running.then(drain));

  const start = async () => {
    await runDue();
    if (!stopped) nextTick = setTimeout(start, TICK_MS);
  };

  return {
    start,
    runDue,
    stop: () => {
      stopped = true;
      clearTimeout(nextTick);
      return running;
    },
  };
};
