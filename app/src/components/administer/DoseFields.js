import { StyleSheet } from "react-native";
import { unitText } from "@bedside/rules/amounts";
import Row from "../common/Row";
import TextField from "../common/TextField";

/** What the nurse enters. The note is here unless a warning above has taken it. */
const DoseFields = ({ order, field, withNote, needsNote }) => (
  <>
    <TextField
      label="Amount given"
      required
      inputMode="decimal"
      suffix={unitText(order.doseUnit)}
      {...field("givenAmount")}
    />
    {order.prn && <TextField label="Given for" {...field("prnReason")} />}
    <Row style={styles.pair}>
      <TextField label="Site" style={styles.site} {...field("site")} />
      {withNote && (
        <TextField
          label="Note"
          required={needsNote}
          style={styles.note}
          {...field("note")}
        />
      )}
    </Row>
  </>
);

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  site: { flex: 1 },
  note: { flex: 2 },
});

export default DoseFields;
