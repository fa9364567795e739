const PLAIN = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const MAYBE_THOUSANDS = /^[+-]?[1-9]\d{0,2},\d{3}$/;
const MAX_DIGITS = 15;

/**
 * Reads a number as people type it, with a decimal point or comma.
 * Returns `{value}`, or `{problem}` rather than guess: "1,000" may be one or a thousand.
 */
export const readDecimal = (typed) => {
  // Only full-width characters: normalising everything would turn "10²" into 102.
  const text = typed
    .replace(/[＋-９]/g, (wide) => wide.normalize("NFKC"))
    .trim();
  if (MAYBE_THOUSANDS.test(text)) {
    const [whole, fraction] = [text.replace(",", ""), text.replace(",", ".")];
    return {
      problem: `"${text}" could mean ${whole} or ${Number(fraction)}. Type the one you mean, without a comma.`,
    };
  }
  if (text.replace(/\D/g, "").length > MAX_DIGITS) {
    return { problem: `Use at most ${MAX_DIGITS} digits.` };
  }
  if (text.length > MAX_DIGITS + 2 || !PLAIN.test(text)) {
    return { problem: "Enter a number, such as 2.5." };
  }
  return { value: Number(text.replace(",", ".")) + 0 };
};
