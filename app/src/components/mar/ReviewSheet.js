import { useState } from "react";
import { StyleSheet } from "react-native";
import { isRunning } from "@bedside/rules/medPass";
import useWardClock from "../../hooks/useWardClock";
import { CONNECTION_NEEDED, useConnection } from "../../services/connection";
import { recordOutcome } from "../../services/marService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Detail from "../common/Detail";
import Notice from "../common/Notice";
import ReasonSheet from "../common/ReasonSheet";
import Row from "../common/Row";
import Sheet from "../common/Sheet";
import AcknowledgeButton from "./AcknowledgeButton";
import DoseHistory from "./DoseHistory";
import EffectSheet from "./EffectSheet";
import OrderDetails from "./OrderDetails";
import PrnUse from "./PrnUse";
import { drugAndAmount } from "./doseWords";

const OUTCOMES = {
  hold: {
    button: "Hold",
    title: "Hold this dose",
    suggestions: [
      "Nil by mouth",
      "Outside parameters",
      "Prescriber's instruction",
    ],
  },
  "not-given": {
    button: "Not given",
    title: "Record as not given",
    suggestions: ["Patient refused", "Patient away", "Drug unavailable"],
  },
  "entered-in-error": {
    button: "Entered in error",
    title: "Mark as entered in error",
    suggestions: [
      "Not actually given",
      "Wrong amount entered",
      "Wrong dose chosen",
    ],
  },
  effect: { button: "Record effect" },
};

const outcomesFor = (order, dose) => {
  if (dose?.status === "due") return ["hold", "not-given"];
  const standing = dose?.history.findLast(({ kind }) => kind !== "effect");
  if (!standing?.recordedBy || standing.kind === "inError") return [];
  return order.prn ? ["effect", "entered-in-error"] : ["entered-in-error"];
};

/** An order and one of its doses in full, with all that can be recorded about it. */
const ReviewSheet = ({ mar, order, dose, canRecord, onScan, onClose }) => {
  const [asking, setAsking] = useState(null);
  const { now, timeText } = useWardClock();
  const online = useConnection((connection) => connection.online);

  if (asking) {
    const { outcome, recordId } = asking;
    const Asker = outcome === "effect" ? EffectSheet : ReasonSheet;
    return (
      <Asker
        {...OUTCOMES[outcome]}
        send={(body) => recordOutcome(dose.id, outcome, { ...body, recordId })}
        onDone={onClose}
        onClose={() => setAsking(null)}
      >
        <AppText variant="strong">
          {mar.patient.name}: {drugAndAmount(order)},{" "}
          {timeText(dose.scheduledAt)}
        </AppText>
      </Asker>
    );
  }

  const ask = (outcome) =>
    setAsking({
      outcome,
      recordId: dose.history.findLast(({ kind }) => kind !== "effect")?.id,
    });
  const canGive =
    isRunning(order, now) &&
    order.status !== "new" &&
    (dose ? dose.status === "due" : order.prn);
  const actions = (
    <>
      {!online && <Notice tone="warning" text={CONNECTION_NEEDED} />}
      {order.status === "new" && <AcknowledgeButton order={order} />}
      {canGive && (
        <Button
          title="Scan to give this dose"
          icon="barcode-outline"
          disabled={!online}
          onPress={onScan}
        />
      )}
      <Row wrap>
        {outcomesFor(order, dose).map((outcome) => (
          <Button
            key={outcome}
            title={OUTCOMES[outcome].button}
            variant="outline"
            disabled={!online}
            style={styles.outcome}
            onPress={() => ask(outcome)}
          />
        ))}
      </Row>
    </>
  );

  return (
    <Sheet
      title={order.medication.name}
      onClose={onClose}
      footer={canRecord && actions}
    >
      {dose && !order.prn && (
        <Detail label="Scheduled" value={timeText(dose.scheduledAt)} />
      )}
      {dose?.history.length > 0 && (
        <DoseHistory order={order} history={dose.history} />
      )}
      <OrderDetails order={order} />
      {order.prn && <PrnUse mar={mar} order={order} />}
    </Sheet>
  );
};

const styles = StyleSheet.create({ outcome: { flexGrow: 1 } });

export default ReviewSheet;
