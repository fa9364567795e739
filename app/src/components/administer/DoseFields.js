import { StyleSheet } from "react-native";
import { unitText } from "@bedside/rules/amounts";
import CheckField from "../common/CheckField";
import Row from "../common/Row";
import TextField from "../common/TextField";

/** What the nurse enters. Only a wrong amount is marked before the first try at recording. */
const DoseFields = ({ flow: { giving, verdict, pass, act }, showProblems }) => {
  const { details, cautions, needsNote } = verdict;
  const problems = showProblems
    ? verdict.problems
    : { givenAmount: verdict.wrongAmount?.message };
  const field = (name) => ({
    value: details[name],
    error: problems[name] || undefined,
    onChange: (value) => act("typed", { details: { [name]: value } }),
  });
  const accept = (ticked) =>
    field("accepted").onChange(
      ticked ? cautions.map(({ caution }) => caution) : [],
    );

  return (
    <>
      <TextField
        label="Amount given"
        required
        inputMode="decimal"
        suffix={unitText(giving.order.doseUnit)}
        {...field("givenAmount")}
      />
      {verdict.offTime && (
        <CheckField
          label="Override the time window"
          {...field("scanOverride")}
          value={pass.details.scanOverride}
        />
      )}
      {cautions.length > 0 && (
        <CheckField
          label="I have read the caution and will give this dose"
          {...field("accepted")}
          value={verdict.isAccepted}
          onChange={accept}
        />
      )}
      {giving.order.prn && (
        <TextField label="Given for" {...field("prnReason")} />
      )}
      <Row style={styles.pair}>
        <TextField label="Site" style={styles.site} {...field("site")} />
        <TextField
          label="Note"
          required={needsNote}
          style={styles.note}
          {...field("note")}
        />
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  site: { flex: 1 },
  note: { flex: 2 },
});

export default DoseFields;
