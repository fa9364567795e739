/** The one source of time. Only the stand-in and the demo's seed ever move it. */
export const createClock = () => {
  let offset = 0;
  return {
    now: () => new Date(Date.now() + offset),
    advance: (duration) => {
      offset += duration;
    },
  };
};
