import { StyleSheet, TextInput, View } from "react-native";
import {
  TARGET,
  colors,
  inputBox,
  radius,
  space,
  textStyles,
} from "../../constant/theme";
import AppText from "./AppText";
import ChipsField from "./ChipsField";
import Field from "./Field";

/** `suggestions` fill the field in one tap. Other props go to the TextInput. */
const TextField = ({
  label,
  required,
  hint,
  error,
  style,
  value,
  onChange,
  suffix,
  suggestions,
  ...props
}) => (
  <Field {...{ label, required, hint, error, style }}>
    {suggestions && (
      <ChipsField
        name={`${label} suggestions`}
        options={suggestions}
        value={value}
        onChange={onChange}
      />
    )}
    <View style={[inputBox, styles.box, error && styles.invalid]}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        value={String(value ?? "")}
        onChangeText={onChange}
        // A keyboard must not "correct" a drug name, or learn a patient's.
        autoCorrect={false}
        autoComplete="off"
        placeholderTextColor={colors.inkMuted}
        style={[styles.input, props.multiline && styles.multiline]}
        {...props}
      />
      {suffix ? (
        <AppText variant="secondary" style={styles.suffix}>
          {suffix}
        </AppText>
      ) : null}
    </View>
  </Field>
);

const styles = StyleSheet.create({
  input: {
    ...textStyles.body,
    lineHeight: undefined,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET - 2,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderRadius: radius.control,
  },
  box: { paddingHorizontal: 0 },
  suffix: { paddingHorizontal: space.m },
  multiline: { minHeight: 2 * TARGET, textAlignVertical: "top" },
  invalid: { borderColor: colors.danger, borderWidth: 2 },
});

export default TextField;
