import { newId } from "../db/rows.js";

/**
 * Gives each user an alert, in the write that causes it. `opens` names the screen that it
 * leads to, from the app's `alertTargets`. `text` never names the patient.
 */
export const raiseAlerts = async (write, userIds, alert) => {
  if (userIds.length === 0) return;
  const rows = userIds.map((userId) => ({
    ...alert,
    id: newId(),
    orgId: write.orgId,
    userId,
    createdAt: write.now,
  }));
  await write.db.insertInto("alerts").values(rows).execute();
};
