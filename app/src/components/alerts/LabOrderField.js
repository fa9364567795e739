import useRead from "../../hooks/useRead";
import useWardClock from "../../hooks/useWardClock";
import { labOrdersQuery } from "../../services/resultService";
import FormField from "../common/FormField";

/** Linking a result to its order brings the phlebotomist's notes on the draw along with it. */
const LabOrderField = ({ control, patientId }) => {
  const { data: orders } = useRead(labOrdersQuery(patientId));
  const { timeText } = useWardClock();
  if (!orders?.length) return null;
  return (
    <FormField
      control={control}
      name="orderId"
      type="picker"
      label="Lab order"
      placeholder="None"
      options={orders.map(({ id, text, orderedAt }) => ({
        value: id,
        label: `${text}, ordered ${timeText(orderedAt)}`,
      }))}
    />
  );
};

export default LabOrderField;
