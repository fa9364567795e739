// prettier-ignore
const ROWS = [
  // Order of draw, name, cap, additive, usual mL, largest mL, inversions, other names
  [1, "Blood culture", "yellow", "Culture broth", 10, 20, 8, ["blood cultures", "culture", "bottle", "bottles", "SPS", "BC"]],
  [2, "Light blue", "light blue", "Sodium citrate", 2.7, 5, 4, ["blue", "lt blue", "pale blue", "citrate", "sodium citrate", "Na citrate"]],
  [3, "Red", "red", "Clot activator", 6, 10, 5, ["plain", "serum", "clot activator"]],
  [3, "Gold", "gold", "Clot activator and gel", 5, 10, 5, ["SST", "serum separator", "tiger"]],
  [4, "Green", "green", "Heparin", 4, 10, 8, ["heparin", "lithium heparin", "Li heparin", "dark green"]],
  [4, "Light green", "light green", "Lithium heparin and gel", 4.5, 10, 8, ["PST", "mint", "mint green", "lt green", "plasma separator"]],
  [5, "Lavender", "lavender", "EDTA", 4, 10, 8, ["purple", "lav", "EDTA", "K2 EDTA", "K3 EDTA"]],
  [5, "Pink", "pink", "EDTA, for the blood bank", 6, 10, 8, ["pink EDTA", "pink K2 EDTA", "EDTA pink"]],
  [6, "Grey", "grey", "Fluoride and oxalate", 4, 10, 8, ["gray", "fluoride", "sodium fluoride", "oxalate"]],
];

/** The catalogue that an organisation starts with. Model-labelled, for its lab to check. */
export const USUAL_TUBES = ROWS.map(
  ([
    drawOrder,
    name,
    capColour,
    additive,
    volumeMl,
    maxVolumeMl,
    inversions,
    aliases,
  ]) => ({
    ...{ drawOrder, name, capColour, additive },
    ...{ volumeMl, maxVolumeMl, inversions, aliases },
    // Citrate dilutes an underfilled sample enough to lengthen clotting times.
    minFillPercent: name === "Light blue" ? 90 : 50,
  }),
);
