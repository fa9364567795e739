import { Picker } from "@react-native-picker/picker";
import { StyleSheet, View } from "react-native";
import { TARGET, colors, inputBox, textStyles } from "../../constant/theme";
import { asOptions } from "../../utils/options";
import Field from "./Field";

const NOTHING = "";

/** One of many choices. Nothing is chosen until the user chooses. */
const PickerField = ({
  options,
  value,
  onChange,
  placeholder = "Choose…",
  ...field
}) => (
  <Field {...field}>
    <View style={inputBox}>
      <Picker
        accessibilityLabel={field.label}
        selectedValue={value ?? NOTHING}
        onValueChange={(choice) => onChange(choice === NOTHING ? null : choice)}
        style={styles.picker}
        itemStyle={styles.wheel}
      >
        <Picker.Item label={placeholder} value={NOTHING} />
        {asOptions(options).map((option) => (
          <Picker.Item key={option.value} {...option} />
        ))}
      </Picker>
    </View>
  </Field>
);

const styles = StyleSheet.create({
  picker: {
    ...textStyles.body,
    flex: 1,
    minWidth: 0,
    minHeight: TARGET - 2,
    borderWidth: 0,
    backgroundColor: colors.surface,
  },
  wheel: { ...textStyles.body, height: 3 * TARGET },
});

export default PickerField;
