/** `["placed", "placed", "stopped"]` as "2 placed, 1 stopped". */
export const tally = (outcomes) => {
  const counts = new Map();
  for (const outcome of outcomes) {
    counts.set(outcome, (counts.get(outcome) ?? 0) + 1);
  }
  return [...counts]
    .map(([outcome, count]) => `${count} ${outcome}`)
    .join(", ");
};
