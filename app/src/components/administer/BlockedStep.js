import { useEffect, useState } from "react";
import { NEAR_MISS_CHECKS } from "@bedside/rules/forms/dose";
import { waitingDoses } from "@bedside/rules/medPass";
import { reportNearMiss } from "../../services/marService";
import Button from "../common/Button";
import Card from "../common/Card";
import Detail from "../common/Detail";
import RefusalPanel from "../common/RefusalPanel";
import AcknowledgeButton from "../mar/AcknowledgeButton";
import OrderDetails from "../mar/OrderDetails";
import { productText } from "../mar/doseWords";
import StepScreen from "./StepScreen";

const ADVICE = {
  patient: "Check who this patient is. Do not give anything.",
  allergy: "Do not give it. Tell the prescriber.",
  "already-recorded": "Do not give it again.",
  expired: "Do not give it. Use another pack.",
  "not-acknowledged": "Read the order first.",
};

const dueNowText = ({ mar, clock }) =>
  [
    ...new Set(
      waitingDoses(mar, clock.now).map(({ order }) =>
        productText(order.medication),
      ),
    ),
  ].join("\n");

/** Reports a block that the app found by itself. Returns the server's answer, once it has one. */
const useNearMiss = (
  patientId,
  medOrderId,
  { failure: { check }, scan, fromServer },
) => {
  const [answer, setAnswer] = useState(null);
  useEffect(() => {
    if (fromServer || !NEAR_MISS_CHECKS.includes(check)) return;
    const field = check === "patient" ? "wristbandCode" : "barcode";
    reportNearMiss(patientId, {
      check,
      medOrderId,
      barcode: field === "barcode" ? scan.code : undefined,
      typedCodes: scan.typedReason && [{ field, reason: scan.typedReason }],
    }).then(setAnswer, () => setAnswer(null));
  }, [patientId, medOrderId, check, scan, fromServer]);
  return answer;
};

const BlockedStep = ({ flow, onLeave }) => {
  const { mar, block, act } = flow;
  const { check, message, allergies } = block.failure;
  const order = (flow.giving ?? flow.chosen)?.order;
  const answer = useNearMiss(mar.patient.id, order?.id, block);
  const isUnacknowledged =
    check === "not-acknowledged" && order?.status === "new";
  const scanned = answer?.scanned
    ? productText(answer.scanned)
    : "A code that is not in the formulary";
  const details = Object.entries({
    "You scanned": check === "medication" && answer && scanned,
    Ordered:
      check !== "patient" &&
      !isUnacknowledged &&
      order &&
      productText(order.medication),
    "Due now": check === "medication" && !order && dueNowText(flow),
    Allergy: allergies?.join("; "),
    "Not recorded": block.unrecorded,
  }).filter(([, value]) => value);
  const advice = block.unrecorded
    ? "Your entry was not recorded. If you gave the dose, tell the nurse in charge."
    : (ADVICE[check] ?? "Do not give it.");

  return (
    <StepScreen
      flow={flow}
      title={check === "patient" ? "Scan wristband" : "Scan medication"}
      stage={check === "patient" ? 0 : 1}
      footer={
        <>
          {isUnacknowledged ? (
            <AcknowledgeButton order={order} />
          ) : (
            <Button
              title="Scan again"
              icon="barcode-outline"
              onPress={() => act(block.endsDose ? "putDown" : "unblocked")}
            />
          )}
          <Button
            title="Back to medications"
            variant="outline"
            onPress={onLeave}
          />
        </>
      }
    >
      <RefusalPanel message={message} advice={advice} />
      {(details.length > 0 || isUnacknowledged) && (
        <Card>
          {details.map(([label, value]) => (
            <Detail key={label} label={label} value={value} />
          ))}
          {isUnacknowledged && <OrderDetails order={order} />}
        </Card>
      )}
    </StepScreen>
  );
};

export default BlockedStep;
