// Slower than any scanner, and faster than anyone types.
const MAX_MS_PER_CHARACTER = 50;
const PAUSE_MS = 500;

/**
 * Gathers what a hardware scanner types. Slow typing is dropped, because a person at a
 * keyboard has to go through "Type a code" and give a reason.
 */
export const createKeystrokeReader = () => {
  let text = "";
  let firstAt = 0;
  let lastAt = 0;
  return {
    add: (characters, at) => {
      if (at - lastAt > PAUSE_MS) text = "";
      if (!text) firstAt = at;
      text += characters;
      lastAt = at;
    },
    /** The scanned code, or null. */
    finish: (at) => {
      const code = text;
      text = "";
      return code && at - firstAt <= code.length * MAX_MS_PER_CHARACTER
        ? code
        : null;
    },
  };
};
