import { useState } from "react";
import { measureOut } from "@bedside/rules/amounts";
import { useConnection } from "../../services/connection";
import { buzzRefused } from "../../services/feedback";
import { reportNearMiss } from "../../services/marService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import CautionPanel from "../common/CautionPanel";
import ErrorNotice from "../common/ErrorNotice";
import Notice from "../common/Notice";
import PrnUse from "../mar/PrnUse";
import ProtocolLink from "../mar/ProtocolLink";
import CheckList from "./CheckList";
import DoseFields from "./DoseFields";
import DoseHeading from "./DoseHeading";
import StepScreen from "./StepScreen";

const ConfirmStep = ({ flow, openBy }) => {
  const { mar, pass, giving, verdict, measure, submit, act } = flow;
  const { order } = giving;
  const online = useConnection((connection) => connection.online);
  const [hasTried, setHasTried] = useState(false);
  const problem = Object.values(verdict.problems).find(Boolean);
  // The heading never invites more than was ordered.
  const isPartial =
    verdict.body.givenAmount > 0 && verdict.body.givenAmount < order.dose;
  const amount = isPartial ? verdict.body.givenAmount : order.dose;
  const pieces = verdict.wrongAmount ? 0 : (measure?.pieces ?? 0);

  const record = () => {
    setHasTried(true);
    if (problem) {
      buzzRefused();
      if (!verdict.wrongAmount) return undefined;
      return reportNearMiss(mar.patient.id, {
        check: "amount",
        medOrderId: order.id,
      }).catch(() => null);
    }
    return verdict.needsCosigner
      ? act("panelShown", { panel: "cosign" })
      : flow.record();
  };

  return (
    <StepScreen
      flow={flow}
      title="Confirm dose"
      stage={2}
      onBack={() => act("putDown")}
      footer={
        <>
          <ErrorNotice
            error={
              hasTried && problem
                ? { message: `Not recorded. ${problem}` }
                : submit.error
            }
          />
          <Button
            title="Record as given"
            icon="checkmark"
            disabled={!online || openBy === undefined}
            onPress={record}
          />
        </>
      }
    >
      {openBy?.length > 0 && (
        <Notice
          tone="danger"
          icon="people"
          text={`${openBy.join(" and ")} also has this dose open. Ask before you give it.`}
        />
      )}
      <CautionPanel cautions={verdict.cautions} />
      {verdict.offTime && (
        <Notice tone="warning" icon="time" text={verdict.offTime.message} />
      )}
      <Card>
        <DoseHeading
          order={order}
          amount={amount}
          measure={measureOut(amount, order.doseUnit, order.medication)}
        />
        {order.text !== order.medication.name && (
          <AppText variant="secondary">{order.text}</AppText>
        )}
        <CheckList flow={flow} />
        {order.prn && <PrnUse mar={mar} order={order} />}
        {pieces > pass.packs.length && (
          <Button
            title={`Scan the next one (${pass.packs.length} of ${pieces} scanned)`}
            icon="barcode-outline"
            variant="outline"
            onPress={() => act("panelShown", { panel: "morePacks" })}
          />
        )}
        {pieces > 1 && pieces <= pass.packs.length && (
          <AppText variant="label" tone="success">
            All {pieces} scanned
          </AppText>
        )}
        <ProtocolLink
          medication={order.medication}
          onOpen={flow.stayWithPatient}
        />
      </Card>
      <DoseFields flow={flow} showProblems={hasTried} />
    </StepScreen>
  );
};

export default ConfirmStep;
