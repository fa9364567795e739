import { isOverdue } from "@bedside/rules/orderOfDraw";
import { durationText, ms } from "@bedside/rules/time";

/** STAT, timed and overdue, for some pending specimens. `clock` is the ward's. */
export const dueBadges = (specimens, clock) => {
  const timed = specimens.find(({ priority }) => priority === "timed");
  const late = specimens.find((specimen) => isOverdue(specimen, clock.now));
  return [
    specimens.some(({ priority }) => priority === "stat") && {
      text: "STAT",
      tone: "danger",
      icon: "flash",
    },
    timed && {
      text: `Timed ${clock.timeText(timed.dueAt)}`,
      tone: "info",
      icon: "alarm",
    },
    late && {
      text: `Overdue ${durationText(clock.now - ms(late.dueAt))}`,
      tone: "danger",
      icon: "time",
    },
  ];
};
