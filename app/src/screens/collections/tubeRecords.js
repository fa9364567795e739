import { CAP_COLOURS, tubeChanges, tubeForm } from "@bedside/rules/forms/tube";
import { LINES } from "../../components/admin/formValues";
import { inversionsText } from "../../components/collections/tubeWords";
import { wordOptions } from "../../utils/options";
import { describe } from "../admin/records/describe";

const numberField = (name, label, more) => ({
  name,
  label,
  type: "number",
  required: true,
  ...more,
});

export default describe({
  noun: "tube",
  searchBy: "name or additive",
  menu: {
    section: "Catalogue",
    title: "Tubes",
    detail: "Additives, volumes and order of draw",
    icon: "flask-outline",
  },
  form: tubeForm,
  changes: tubeChanges,
  blank: () => ({ minFillPercent: 50, drawOrder: 99 }),
  summarise: (tube) => ({
    title: tube.name,
    details: [tube.additive, `${tube.volumeMl} mL`, inversionsText(tube)],
    badges: [{ text: `Order of draw ${tube.drawOrder}` }],
  }),
  fields: [
    { name: "name", label: "Name", required: true },
    {
      name: "aliases",
      label: "Other names",
      ...LINES,
      hint: "What orders may call this tube, one a line.",
    },
    {
      name: "capColour",
      label: "Cap colour",
      type: "picker",
      options: wordOptions(CAP_COLOURS),
      required: true,
    },
    { name: "additive", label: "Additive", required: true },
    numberField("volumeMl", "Usual volume", { suffix: "mL" }),
    numberField("maxVolumeMl", "Largest size", {
      suffix: "mL",
      hint: "A volume above this is refused as impossible.",
    }),
    numberField("minFillPercent", "Least fill", {
      suffix: "%",
      hint: "Under this share of the ordered volume, a draw is short.",
    }),
    numberField("inversions", "Inversions"),
    numberField("drawOrder", "Order of draw", {
      hint: "Lower numbers are drawn first.",
    }),
  ],
});
