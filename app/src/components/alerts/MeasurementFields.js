import { StyleSheet } from "react-native";
import FormField from "../common/FormField";
import Row from "../common/Row";

/** The fields of one result in a report's form. Limits may be negative, so no keypad fits. */
const MeasurementFields = ({ control, index }) => {
  const field = (name, label, props) => (
    <FormField
      control={control}
      name={`results.${index}.${name}`}
      label={label}
      {...props}
    />
  );
  const half = { style: styles.half, autoCapitalize: "none" };
  const limit = { ...half, keyboardType: "numbers-and-punctuation" };
  return (
    <>
      {field("name", "Test", { required: true })}
      <Row style={styles.pair}>
        {field("value", "Value", { ...half, required: true })}
        {field("unit", "Unit", half)}
      </Row>
      <Row style={styles.pair}>
        {field("refLow", "Lower limit", limit)}
        {field("refHigh", "Upper limit", limit)}
      </Row>
      {field("notes", "Note")}
      {field("critical", "Critical: alert the unit now", { type: "check" })}
    </>
  );
};

const styles = StyleSheet.create({
  pair: { alignItems: "flex-start" },
  half: { flex: 1 },
});

export default MeasurementFields;
