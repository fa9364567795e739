import { coverForm } from "@bedside/rules/forms/cover";
import { Refusal } from "@bedside/rules/refusals";
import { HOUR, durationText, later } from "@bedside/rules/time";
import { raiseAlerts } from "../alerts/raiseAlerts.js";
import { requireRow, updateRow } from "../db/rows.js";
import { CLINICIAN } from "../http/roles.js";
import { callerScope } from "../http/scopes.js";
import { storedTimer } from "../service/timers.js";
import { adminIds } from "../users/staff.js";
import { presentUser, userShape } from "../users/users.js";

const setCover = async (write, before, coverUnitId, coverUntil) => {
  const user = await updateRow(write, "users", before.id, {
    coverUnitId,
    coverUntil,
  });
  for (const topic of ["me", "patients", "specimens"]) {
    write.changed(topic, user.id);
  }
  await write.emit("userChanged", { before, user });
  return presentUser(user);
};

export const endCover = (write, user) => {
  write.audit("cover.end", "User", { id: user.id, unitId: user.coverUnitId });
  return setCover(write, user, null, null);
};

const startCover = async (write) => {
  const { user, body, now } = write;
  const unit = await requireRow(write, "units", body.unitId, "unitId");
  if (user.unitIds.includes(unit.id)) {
    throw Refusal.ofField("unitId", "You are already assigned to this unit.");
  }
  const duration = body.hours * HOUR;
  const until = later(now, duration);
  write.audit(
    "cover.start",
    "User",
    { id: user.id, unitId: unit.id },
    { reason: body.reason, until },
  );
  await raiseAlerts(write, await adminIds(write), {
    kind: "task",
    opens: "none",
    refId: user.id,
    text: `${user.displayName} is covering ${unit.name} for ${durationText(duration)}: ${body.reason}`,
  });
  return setCover(write, user, unit.id, until);
};

const coverRoute = (route) => ({
  method: "POST",
  roles: CLINICIAN,
  scope: callerScope,
  answer: userShape,
  ...route,
});

export const coverRoutes = [
  coverRoute({
    url: "/me/cover",
    summary:
      "Work on one more unit for up to 12 hours, in place of any earlier cover. The admins are told",
    body: coverForm,
    handler: startCover,
  }),
  coverRoute({
    url: "/me/cover/end",
    summary: "Stop covering a unit",
    handler: (write) => {
      if (write.user.coverUnitId) return endCover(write, write.user);
      throw new Refusal("state", "You are not covering a unit.");
    },
  }),
];

export const endExpiredCovers = storedTimer({
  table: "users",
  column: "coverUntil",
  fire: endCover,
});
