import { answerTo } from "@bedside/rules/entryValues";
import { SIGNED_NUMBER_KEYS } from "../../constant/keyboards";
import ChipsField from "../common/ChipsField";
import PickerField from "../common/PickerField";
import TextField from "../common/TextField";

const YES_NO = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

const EntryField = ({
  field: { type, label, required, options },
  ...input
}) => {
  const props = { label, required, ...input };
  if (type === "choice") return <PickerField {...props} options={options} />;
  if (type === "text") return <TextField {...props} multiline />;
  if (type === "number")
    return <TextField {...props} keyboardType={SIGNED_NUMBER_KEYS} />;
  // Not a tick box, where "no" and "not answered" look alike. A second tap clears it.
  return (
    <ChipsField
      {...props}
      options={YES_NO}
      onChange={(answer) =>
        input.onChange(answer === input.value ? null : answer)
      }
    />
  );
};

/** The one form for a template's fields. `problems` is by key; `onChange` gets `{[key]: value}`. */
const EntryFields = ({ fields, values, problems = {}, onChange }) =>
  fields.map((field) => (
    <EntryField
      key={field.key}
      field={field}
      value={answerTo(field, values)}
      error={answerTo(field, problems)}
      onChange={(value) => onChange({ [field.key]: value })}
    />
  ));

export default EntryFields;
