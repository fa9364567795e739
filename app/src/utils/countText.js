export const countText = (count, noun) =>
  `${count} ${noun}${count === 1 ? "" : "s"}`;
