const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d[\d:.]*(Z|[+-]\d\d:\d\d)$/;

/** `wristbandCode` or `not-found` as plain words. */
export const keyWords = (key) =>
  key
    .replace(/([a-z])([A-Z])/g, "$1 $2")
    .replace(/[-_.]/g, " ")
    .toLowerCase();

/** Any JSON value as a person would read it, with instants on the ward's clock. */
export const valueText = (value, timeText) => {
  if (value == null || value.length === 0) return "None";
  if (typeof value === "boolean") return value ? "Yes" : "No";
  if (Array.isArray(value)) {
    return value.map((item) => valueText(item, timeText)).join("; ");
  }
  if (typeof value === "object") {
    return Object.entries(value)
      .map(([key, inner]) => `${keyWords(key)}: ${valueText(inner, timeText)}`)
      .join(", ");
  }
  return ISO_INSTANT.test(value) && !Number.isNaN(Date.parse(value))
    ? timeText(value)
    : String(value);
};
