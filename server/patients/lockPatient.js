import { sql } from "kysely";

const loader =
  (lockClause) =>
  async ({ db, orgId }, patientId) => {
    const { rows } = await sql`
      select * from patients where id = ${patientId} and "orgId" = ${orgId} ${lockClause}
    `.execute(db);
    return rows[0];
  };

export const readPatient = loader(sql``);

/**
 * Every write about a patient takes this lock first. Such writes then run one at a time,
 * so what a check read is still true at commit, and they cannot deadlock.
 */
export const lockPatient = loader(sql`for no key update`);
