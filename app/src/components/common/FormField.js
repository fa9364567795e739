import { useController } from "react-hook-form";
import CheckField from "./CheckField";
import ChipsField from "./ChipsField";
import DateField from "./DateField";
import PickerField from "./PickerField";
import TextField from "./TextField";

const INPUTS = {
  text: [TextField],
  multiline: [TextField, { multiline: true }],
  number: [TextField, { inputMode: "decimal" }],
  chips: [ChipsField],
  picker: [PickerField],
  check: [CheckField],
  date: [DateField],
  instant: [DateField, { withTime: true }],
};

/** One field of a `useSchemaForm`. `type` is a key of INPUTS, or a component like them. */
const FormField = ({ control, name, type = "text", ...props }) => {
  const { field, fieldState } = useController({ control, name });
  const [Input, preset] = typeof type === "string" ? INPUTS[type] : [type];
  return (
    <Input
      {...preset}
      {...props}
      {...((Input === TextField || Input === type) && { ref: field.ref })}
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
    />
  );
};

export default FormField;
