import useWardClock from "../../hooks/useWardClock";
import Detail from "../common/Detail";
import { instructionsOf, orderLine, productText } from "./doseWords";

const OrderDetails = ({ order }) => {
  const { timeText } = useWardClock();
  const details = {
    Ordered: orderLine(order),
    Product: productText(order.medication),
    Instructions: instructionsOf(order),
    Runs: `From ${timeText(order.startAt)}${order.endAt ? ` until ${timeText(order.endAt)}` : ""}`,
    Acknowledged:
      order.acknowledgedAt &&
      `${order.acknowledgedByName}, ${timeText(order.acknowledgedAt)}`,
    Cancelled: order.cancelReason,
  };
  return Object.entries(details)
    .filter(([, value]) => value)
    .map(([label, value]) => (
      <Detail key={label} label={label} value={value} />
    ));
};

export default OrderDetails;
