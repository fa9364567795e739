export const NOT_RECEIVING = "You are not receiving alerts";

const TITLES = {
  critical: "Critical result",
  result: "Result update",
  order: "New order",
  med: "New medication",
  task: "New task",
};

export const alertTitle = (kind) => TITLES[kind] ?? "New alert";

/** Anyone can read a lock screen, so this is all that a notification says. */
export const notificationText = (kind) => ({
  title: alertTitle(kind),
  body: kind === "critical" ? "Open Bedside now." : "Open Bedside to see it.",
});
