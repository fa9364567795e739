import { useWatch } from "react-hook-form";
import useRead from "../../hooks/useRead";
import { recordQuery } from "../../services/recordService";
import PickerField from "../common/PickerField";

/** One of the open medication orders of the form's patient. */
const MedOrderField = (field) => {
  const patientId = useWatch({ name: "patientId" });
  const orders = useRead(recordQuery("patients", patientId)).data?.orders ?? [];
  const options = orders
    .filter(({ medOrder }) => medOrder)
    .map(({ medOrder, text }) => ({ value: medOrder.id, label: text }));
  // A choice that is no longer on offer stays in view, so that it can be taken back.
  if (field.value && !options.some(({ value }) => value === field.value)) {
    options.push({ value: field.value, label: "An order that is not open" });
  }
  return <PickerField placeholder="None" options={options} {...field} />;
};

export default MedOrderField;
