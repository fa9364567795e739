import { StyleSheet } from "react-native";
import { isClassified } from "@bedside/rules/allergies";
import { allergyLabels } from "@bedside/rules/allergyLabels";
import { watchedResults } from "@bedside/rules/doseCautions";
import { dateText } from "@bedside/rules/time";
import { tones } from "../../constant/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Row from "../common/Row";

const ICONS = {
  success: "checkmark-circle",
  warning: "warning",
  danger: "alert-circle",
  neutral: "help-circle",
};

const row = (label, value, tone = "success") => ({ label, value, tone });

const timeRow = ({ giving: { dose }, verdict: { offTime }, clock }) => {
  const due = dose ? `Due ${clock.timeText(dose.scheduledAt)}` : "As needed";
  return offTime
    ? row("Time", `${due}, ${offTime.offBy}`, "warning")
    : row("Time", due);
};

const allergyRow = ({ mar, giving, verdict }) => {
  const labels = allergyLabels(mar.patient.allergies);
  const unchecked = labels
    .filter(({ kind }) => kind === "unchecked")
    .map(({ entry }) => entry);
  if (verdict.cautions.some(({ caution }) => caution === "related-allergy")) {
    return row("Allergies", "Related allergy", "warning");
  }
  if (labels[0].kind === "unrecorded")
    return row("Allergies", "Not recorded: ask", "warning");
  if (unchecked.length > 0)
    return row(
      "Allergies",
      `Check yourself: ${unchecked.join("; ")}`,
      "warning",
    );
  return labels[0].kind === "none" || isClassified(giving.order.medication)
    ? row("Allergies", "No match")
    : row("Allergies", "No match by name; class unknown", "neutral");
};

const packRow = ({ verdict: { packs } }) => {
  const [earliest] = packs.map(({ date }) => date ?? "").sort();
  return earliest
    ? row("Pack", `Expires ${dateText(earliest)}`)
    : row("Pack", "Read expiry on the label", "neutral");
};

const resultRows = ({ mar, giving, clock }) =>
  watchedResults(mar, giving.order.medication).map(({ name, result }) => {
    if (!result) return row(name, "No result", "neutral");
    const flag = result.critical ? "critical" : result.flag;
    const words = [
      `${result.value} ${result.unit}`.trim(),
      flag,
      clock.timeText(result.resultedAt),
    ];
    return row(
      name,
      words.filter(Boolean).join(", "),
      result.critical ? "danger" : flag ? "warning" : "success",
    );
  });

const cosignRow = ({ giving, pass: { signature } }) =>
  giving.order.medication.highAlert &&
  (signature
    ? row("Co-signer", signature.name)
    : row("Co-signer", "Needed: high alert", "warning"));

/** What was checked and how it came out. What could not be checked says so. */
const CheckList = ({ flow }) =>
  [
    row("Patient", "Wristband matches"),
    row("Medication", "Matches order"),
    timeRow(flow),
    allergyRow(flow),
    packRow(flow),
    ...resultRows(flow),
    cosignRow(flow),
  ]
    .filter(Boolean)
    .map(({ label, value, tone }, index) => (
      <Row key={index}>
        <Icon name={ICONS[tone]} color={tones[tone].ink} />
        <AppText variant="secondary" style={styles.label}>
          {label}
        </AppText>
        <AppText
          variant="label"
          tone={tone === "success" ? undefined : tone}
          style={styles.value}
        >
          {value}
        </AppText>
      </Row>
    ));

const styles = StyleSheet.create({
  label: { maxWidth: "45%" },
  value: { flex: 1, textAlign: "right" },
});

export default CheckList;
