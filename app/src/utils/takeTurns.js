/** Returns a function that runs the work handed to it one piece at a time, in order. */
export const takeTurns = () => {
  let last = Promise.resolve();
  return (work) => {
    const result = last.then(work);
    last = result.catch(() => {});
    return result;
  };
};
