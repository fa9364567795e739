export const TARGET_SECONDS = 30 * 60;

/** Nearest rank, so the figure is always a time that really happened. */
const percentile = (sorted, share) =>
  sorted[Math.ceil(share * sorted.length) - 1] ?? null;

/**
 * Sums up `{seconds, waited}` samples; `seconds` is null where the step never happened.
 * Such a sample counts as a miss once it has waited past the target.
 */
export const summariseTimes = (samples) => {
  const done = samples
    .map(({ seconds }) => seconds)
    .filter((seconds) => seconds !== null)
    .sort((a, b) => a - b);
  const missed = samples.filter(
    ({ seconds, waited }) => seconds === null && waited > TARGET_SECONDS,
  ).length;
  const judged = done.length + missed;
  const inTime = done.filter((seconds) => seconds <= TARGET_SECONDS).length;
  return {
    count: done.length,
    missed,
    medianSeconds: percentile(done, 0.5),
    p90Seconds: percentile(done, 0.9),
    shareWithin30Minutes: judged > 0 ? inTime / judged : null,
  };
};
