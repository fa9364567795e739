import { useState } from "react";
import { get } from "react-hook-form";
import { StyleSheet } from "react-native";
import { isOpenOrder } from "@bedside/rules/orderLifecycle";
import RecordActions from "../../components/admin/RecordActions";
import RecordCard from "../../components/admin/RecordCard";
import { shownFields } from "../../components/admin/formValues";
import useValueText from "../../components/admin/useValueText";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Detail from "../../components/common/Detail";
import ReasonSheet from "../../components/common/ReasonSheet";
import Screen from "../../components/common/Screen";
import { space } from "../../constant/theme";
import useRead from "../../hooks/useRead";
import { openScreen } from "../../navigation/navigationRef";
import { cancelOrder, recordQuery } from "../../services/recordService";
import orders, { replacementOf } from "./records/orders";

const CANCEL_REASONS = ["No longer needed", "Entered in error", "Duplicate"];

const OrderDetails = ({ order }) => {
  const valueText = useValueText();
  const medicationId = order.medOrder?.medicationId;
  const drug = useRead(recordQuery("medications", medicationId)).data;
  const details = shownFields(orders.fields, order)
    .filter(({ name }) => name !== "kind" && !name.endsWith("Id"))
    .map(({ name, label, suffix }) => [label, get(order, name), suffix]);
  return (
    <Card style={styles.details}>
      {[
        ["Medication", drug?.name, drug?.strength],
        ...details,
        ["Cancelled because", order.cancelReason],
      ]
        .filter(([, value]) => value != null)
        .map(([label, value, suffix = ""]) => (
          <Detail
            key={label}
            label={label}
            value={`${valueText(value)} ${suffix}`.trim()}
          />
        ))}
    </Card>
  );
};

/** An order is never edited in place: it is cancelled, or replaced by a new one. */
const OrderScreen = ({ route }) => {
  const { id } = route.params;
  const query = useRead(orders.queryOf(id));
  const patient = useRead(recordQuery("patients", query.data?.patientId));
  const [cancelling, setCancelling] = useState(false);
  const replace = (order) =>
    openScreen("OrderForm", {
      title: "Replace order",
      draft: replacementOf(order),
    });
  return (
    <Screen
      title="Order"
      patient={patient.data}
      query={query}
      footer={(order) =>
        isOpenOrder(order.status) && (
          <>
            <Button
              title="Change by replacing"
              onPress={() => replace(order)}
            />
            <Button
              title="Cancel order"
              variant="danger"
              onPress={() => setCancelling(true)}
            />
          </>
        )
      }
    >
      {(order) => (
        <>
          <RecordCard description={orders} record={order} />
          <OrderDetails order={order} />
          <RecordActions description={orders} record={order} />
          {cancelling && (
            <ReasonSheet
              title="Cancel this order?"
              action="Cancel the order"
              suggestions={CANCEL_REASONS}
              send={(body) => cancelOrder(id, body)}
              onClose={() => setCancelling(false)}
            >
              <AppText>{order.text}</AppText>
            </ReasonSheet>
          )}
        </>
      )}
    </Screen>
  );
};

const styles = StyleSheet.create({ details: { gap: space.m } });

export default OrderScreen;
