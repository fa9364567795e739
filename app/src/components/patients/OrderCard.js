import { useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../constant/theme";
import useWardClock from "../../hooks/useWardClock";
import useWrite from "../../hooks/useWrite";
import { acknowledgeOrder, completeOrder } from "../../services/orderService";
import { capitalise } from "../../utils/options";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Button from "../common/Button";
import Card from "../common/Card";
import ErrorNotice from "../common/ErrorNotice";
import Row from "../common/Row";
import ConfirmSheet from "../common/ConfirmSheet";

const KIND_NAMES = {
  med: "Medication",
  lab: "Lab",
  nursing: "Nursing",
  task: "Task",
};

const OrderCard = ({ order, canChart, onOpenMar }) => {
  const { timeText } = useWardClock();
  const [completing, setCompleting] = useState(false);
  const acknowledge = useWrite(() => acknowledgeOrder(order.id));
  const isNew = order.status === "new";
  const action = (title, onPress) =>
    canChart && (
      <Button
        {...{ title, onPress }}
        label={`${title}: ${order.text}`}
        variant="outline"
        style={styles.action}
      />
    );
  return (
    <Card tone={isNew ? "warning" : undefined}>
      <AppText variant="strong">{order.text}</AppText>
      <Row wrap>
        <AppText variant="secondary">
          {KIND_NAMES[order.kind]} · ordered {timeText(order.orderedAt)}
        </AppText>
        <Badge
          text={capitalise(order.status)}
          tone={isNew ? "warning" : "neutral"}
          icon={isNew ? "notifications" : "checkmark"}
        />
      </Row>
      <ErrorNotice error={acknowledge.error} />
      {/* A medication is acknowledged on the MAR, where its dose and route can be read. */}
      {isNew &&
        (order.kind === "med"
          ? action("Review", onOpenMar)
          : action("Acknowledge", acknowledge.run))}
      {!isNew &&
        ["nursing", "task"].includes(order.kind) &&
        action("Complete", () => setCompleting(true))}
      {completing && (
        <ConfirmSheet
          title="Complete this order?"
          text={order.text}
          action="Mark as done"
          variant="solid"
          send={() => completeOrder(order.id)}
          onClose={() => setCompleting(false)}
        />
      )}
    </Card>
  );
};

const styles = StyleSheet.create({ action: { marginTop: space.s } });

export default OrderCard;
