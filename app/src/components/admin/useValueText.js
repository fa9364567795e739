import { id } from "@bedside/rules/forms/fields";
import useMe from "../../hooks/useMe";
import useWardClock from "../../hooks/useWardClock";
import { valueText } from "../../utils/valueText";

export const isId = (value) => id.safeParse(value).success;

/** Puts a record's value into words, naming the unit that an id stands for. */
const useValueText = () => {
  const { units } = useMe();
  const { timeText } = useWardClock();
  const named = (value) => {
    if (Array.isArray(value)) return value.map(named);
    if (!isId(value)) return value;
    const unit = units.find((known) => known.id === value);
    return unit?.name ?? `record …${value.slice(-6)}`;
  };
  return (value) => valueText(named(value), timeText);
};

export default useValueText;
