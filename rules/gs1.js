const GS = "\u001d";

// Identifiers whose value has a fixed length and needs no separator, by their first two digits:
// [length of the identifier, length of the value].
const FIXED_FIELDS = [
  [/^00/, 2, 18],
  [/^0[1-3]/, 2, 14],
  [/^1[1-35-7]/, 2, 6],
  [/^20/, 2, 2],
  [/^3[1-6]/, 4, 6],
  [/^41/, 3, 13],
];
const OTHER_IDENTIFIER =
  /^(10|21|22|30|37|9\d|(2[3-5]|4[02]|71)\d|(39|43|7[02]|8[0-2])\d\d)/;

export const checkDigit = (digits) => {
  const sum = [...digits]
    .reverse()
    .reduce((total, digit, at) => total + digit * (at % 2 ? 1 : 3), 0);
  return String((10 - (sum % 10)) % 10);
};

/** An EAN-8, UPC-A, EAN-13 or GTIN-14 as 14 digits, or null if it is none of them. */
export const asGtin = (text) =>
  /^(\d{8}|\d{12,14})$/.test(text) &&
  checkDigit(text.slice(0, -1)) === text.at(-1)
    ? text.padStart(14, "0")
    : null;

const fieldAt = (text) => {
  const fixed = FIXED_FIELDS.find(([start]) => start.test(text));
  if (fixed) {
    const [, idLength, length] = fixed;
    const value = text.slice(idLength, idLength + length);
    const isWhole = value.length === length && /^\d+$/.test(value);
    return isWhole ? [text.slice(0, idLength), value] : null;
  }
  const [identifier] = text.match(OTHER_IDENTIFIER) ?? [];
  const value = identifier && text.slice(identifier.length).split(GS)[0];
  return value ? [identifier, value] : null;
};

const elementString = (text) => {
  const fields = [];
  for (let rest = text; rest;) {
    if (rest.startsWith(GS)) {
      rest = rest.slice(1);
      continue;
    }
    const field = fieldAt(rest);
    if (!field) return null;
    fields.push(field);
    rest = rest.slice(field.join("").length);
  }
  return fields;
};

/** The text printed under a code, which some decoders give and people type. */
const bracketed = (text) =>
  [...text.matchAll(/\((\d{2,4})\)(.*?)(?=\(\d{2,4}\)|$)/gs)].map(
    ([, identifier, value]) => [identifier, value.replaceAll(GS, "").trim()],
  );

const digitalLink = (text) => {
  const [address, query = ""] = text.split("#")[0].split("?");
  const [path] =
    address.match(/\/01\/\d{8,14}(\/\d{2,4}\/[^/]+)*(?=\/?$)/) ?? [];
  if (!path) return null;
  const pairs = [
    ...path.matchAll(/\/(\d+)\/([^/]+)/g),
    ...query.matchAll(/(?:^|[&;])(\d+)=([^&;]*)/g),
  ];
  try {
    return pairs.map(([, identifier, value]) => [
      identifier,
      decodeURIComponent(value),
    ]);
  } catch {
    return null;
  }
};

/** The fields of a GS1 element string or Digital Link by identifier, or null if it is neither. */
export const gs1Fields = (text) => {
  const isLink = /^https?:\/\//i.test(text);
  const read = isLink
    ? digitalLink
    : text.startsWith("(")
      ? bracketed
      : elementString;
  const pairs = read(text);
  if (!pairs) return null;
  const fields = Object.fromEntries(pairs);
  const contradicts = pairs.some(
    ([identifier, value]) => fields[identifier] !== value,
  );
  return contradicts ? null : fields;
};

const twoDigits = (number) => String(number).padStart(2, "0");

/** `YYMMDD` as `YYYY-MM-DD`, or null if there is no such day. Day 00 is the month's last. */
export const gs1Date = (digits, thisYear) => {
  if (!/^\d{6}$/.test(digits)) return null;
  const [shortYear, month, day] = digits.match(/../g).map(Number);
  const ahead = shortYear - (thisYear % 100);
  const year = thisYear + ahead + (ahead >= 51 ? -100 : ahead <= -50 ? 100 : 0);
  const lastDay = new Date(Date.UTC(year, month, 0)).getUTCDate();
  if (month < 1 || month > 12 || day > lastDay) return null;
  return `${year}-${twoDigits(month)}-${twoDigits(day || lastDay)}`;
};
