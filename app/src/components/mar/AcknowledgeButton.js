import useWrite from "../../hooks/useWrite";
import { useConnection } from "../../services/connection";
import { acknowledgeOrder } from "../../services/orderService";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";

const AcknowledgeButton = ({ order, variant }) => {
  const online = useConnection((connection) => connection.online);
  const acknowledge = useWrite(acknowledgeOrder);
  return (
    <>
      <ErrorNotice error={acknowledge.error} />
      <Button
        title="Acknowledge"
        label={`Acknowledge ${order.medication.name}`}
        variant={variant}
        disabled={!online}
        onPress={() => acknowledge.run(order.orderId)}
      />
    </>
  );
};

export default AcknowledgeButton;
