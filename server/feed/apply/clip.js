const LINE_LENGTH = 300;

/** Shortens text that is only shown, and marks the cut. */
export const clip = (text, length = LINE_LENGTH) =>
  text.length > length ? `${text.slice(0, length - 1).toWellFormed()}…` : text;
