const [INT8, DATE, NUMERIC] = [20, 1082, 1700];

/** Both engines read these alike. A date stays text, so that no time zone shifts it. */
export const columnParsers = {
  [INT8]: Number,
  [NUMERIC]: Number,
  [DATE]: String,
};
