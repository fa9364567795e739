/** Choices as `{value, label}`, from either that or plain words. */
export const asOptions = (options) =>
  options.map((option) =>
    typeof option === "string" ? { value: option, label: option } : option,
  );

export const capitalise = (text) => text[0].toUpperCase() + text.slice(1);

/** Choices whose values are the API's lower-case words. */
export const wordOptions = (words) =>
  words.map((value) => ({ value, label: capitalise(value) }));
