import { View } from "react-native";
import { TARGET, inputBox, textStyles } from "../../constant/theme";

const inputStyle = {
  ...textStyles.body,
  lineHeight: "normal",
  flex: 1,
  minWidth: 0,
  minHeight: TARGET - 2,
  border: 0,
  background: "none",
};

const DateInput = ({ label, value, withTime, onChange }) => (
  <View style={inputBox}>
    <input
      type={withTime ? "datetime-local" : "date"}
      aria-label={label}
      max={withTime ? "2199-12-31T23:59" : "2199-12-31"}
      value={value ?? ""}
      onChange={({ target }) => onChange(target.value || null)}
      style={inputStyle}
    />
  </View>
);

export default DateInput;
