/** The colour that each of the catalogue's cap colours is drawn in. */
export const CAP_PAINT = {
  "light blue": "#81D4FA",
  red: "#E53935",
  gold: "#F2C230",
  green: "#2E9E4F",
  "light green": "#A5E0B0",
  lavender: "#B39DDB",
  pink: "#F8A5C2",
  grey: "#9E9E9E",
  yellow: "#FFEE58",
  "royal blue": "#1A46B8",
  orange: "#FB8C00",
  tan: "#C8A979",
  black: "#212121",
  white: "#FFFFFF",
};
