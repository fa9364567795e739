import { Pressable, StyleSheet } from "react-native";
import { TARGET, colors, pressedStyle, space } from "../../constant/theme";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";

const CheckField = ({ label, value, onChange, disabled, hint, error }) => (
  <Field hint={hint} error={error}>
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={Boolean(value)}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [styles.row, pressed && pressedStyle]}
    >
      <Icon
        name={value ? "checkbox" : "square-outline"}
        size={28}
        color={value && !disabled ? colors.action : colors.inputBorder}
      />
      <AppText style={styles.label}>{label}</AppText>
    </Pressable>
  </Field>
);

const styles = StyleSheet.create({
  row: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
  },
  label: { flex: 1 },
});

export default CheckField;
