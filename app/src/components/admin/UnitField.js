import useMe from "../../hooks/useMe";
import ChipsField from "../common/ChipsField";
import PickerField from "../common/PickerField";

const MAX_CHIPS = 6;

const UnitField = ({ multiple, hint, ...field }) => {
  const { units } = useMe();
  const Input =
    multiple || units.length <= MAX_CHIPS ? ChipsField : PickerField;
  return (
    <Input
      {...field}
      multiple={multiple}
      hint={units.length ? hint : "There are no units yet. Add one first."}
      options={units.map(({ id, name }) => ({ value: id, label: name }))}
    />
  );
};

export default UnitField;
