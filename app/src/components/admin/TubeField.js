import { useFormContext } from "react-hook-form";
import useRead from "../../hooks/useRead";
import { wholeListQuery } from "../../services/recordService";
import PickerField from "../common/PickerField";

/** A tube from the catalogue. Choosing one fills in the order's volume with its usual one. */
const TubeField = ({ onChange, error, ...field }) => {
  const { setValue } = useFormContext();
  const query = useRead(wholeListQuery("tubes"));
  const tubes = query.data ?? [];
  const find = (name) => tubes.find((tube) => tube.name === name);
  const options = tubes.map(({ name, additive }) => ({
    value: name,
    label: `${name} (${additive})`,
  }));
  const choose = (name) => {
    onChange(name);
    if (find(name)) setValue("specimenOrder.volumeMl", find(name).volumeMl);
  };
  // An order from the feed may name a tube that the catalogue lacks.
  const unlisted = field.value && !find(field.value) ? [field.value] : [];
  return (
    <PickerField
      {...field}
      options={[...unlisted, ...options]}
      onChange={choose}
      error={error ?? query.error?.message}
    />
  );
};

export default TubeField;
