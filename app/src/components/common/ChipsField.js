import { Pressable, StyleSheet, View } from "react-native";
import {
  TARGET,
  colors,
  pressedStyle,
  radius,
  space,
} from "../../constant/theme";
import { asOptions } from "../../utils/options";
import AppText from "./AppText";
import Field from "./Field";
import Icon from "./Icon";

/** A few choices, all in view. With `multiple`, the value is a list. */
const ChipsField = ({ options, value, onChange, multiple, name, ...field }) => {
  const chosen = multiple ? (value ?? []) : [value];
  const toggled = (choice) =>
    chosen.includes(choice)
      ? chosen.filter((other) => other !== choice)
      : [...chosen, choice];
  return (
    <Field {...field}>
      <View
        role={multiple ? "group" : "radiogroup"}
        aria-label={field.label ?? name}
        style={styles.chips}
      >
        {asOptions(options).map((option) => {
          const checked = chosen.includes(option.value);
          return (
            <Pressable
              key={String(option.value)}
              role={multiple ? "checkbox" : "radio"}
              aria-label={option.label}
              aria-checked={checked}
              onPress={() =>
                onChange(multiple ? toggled(option.value) : option.value)
              }
              style={({ pressed }) => [
                styles.chip,
                checked && styles.checked,
                pressed && pressedStyle,
              ]}
            >
              {checked && (
                <Icon name="checkmark" size={18} color={colors.onAction} />
              )}
              <AppText
                color={checked ? colors.onAction : colors.ink}
                style={styles.label}
              >
                {option.label}
              </AppText>
            </Pressable>
          );
        })}
      </View>
    </Field>
  );
};

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", gap: space.s },
  chip: {
    minHeight: TARGET,
    minWidth: TARGET,
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.m,
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderRadius: radius.control,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.action, backgroundColor: colors.action },
  label: { flexShrink: 1 },
});

export default ChipsField;
