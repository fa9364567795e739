import { useState } from "react";
import { StyleSheet } from "react-native";
import { measureOut } from "@bedside/rules/amounts";
import { space } from "../../constant/theme";
import { useConnection } from "../../services/connection";
import { buzzRefused } from "../../services/feedback";
import { reportNearMiss } from "../../services/marService";
import DiscardGuard from "../common/DiscardGuard";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import ErrorNotice from "../common/ErrorNotice";
import Notice from "../common/Notice";
import PrnUse from "../mar/PrnUse";
import ProtocolLink from "../mar/ProtocolLink";
import { instructionsOf } from "../mar/doseWords";
import CheckList from "./CheckList";
import DoseFields from "./DoseFields";
import DoseHeading from "./DoseHeading";
import DoseWarnings from "./DoseWarnings";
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

  const hasWarnings = verdict.cautions.length > 0 || Boolean(verdict.offTime);
  // Only an amount that is too large is marked before the first try.
  const marks = hasTried
    ? verdict.problems
    : { givenAmount: verdict.wrongAmount?.message };
  const field = (name) => ({
    value: verdict.details[name],
    error: marks[name] || undefined,
    onChange: (value) => act("typed", { details: { [name]: value } }),
  });

  const hasTyped = Object.values(pass.details).some(Boolean);
  // A dose that is being sent stays in hand until its verdict comes.
  const putDown = () => !submit.busy && act("putDown");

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
      onBack={hasTyped ? undefined : putDown}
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
      {hasWarnings && <DoseWarnings verdict={verdict} field={field} />}
      <Card style={styles.checks}>
        <DoseHeading
          order={order}
          amount={amount}
          measure={measureOut(amount, order.doseUnit, order.medication)}
        />
        {instructionsOf(order) && (
          <AppText variant="secondary">{order.text}</AppText>
        )}
        <CheckList flow={flow} />
        {order.prn && <PrnUse mar={mar} order={order} />}
        {pieces > pass.packs.length && (
          <Button
            title={`Scan ${pass.packs.length + 1} of ${pieces} (optional)`}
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
      <DoseFields
        order={order}
        field={field}
        withNote={!hasWarnings}
        needsNote={verdict.needsNote}
      />
      <DiscardGuard when={hasTyped} />
    </StepScreen>
  );
};

const styles = StyleSheet.create({ checks: { gap: space.s } });

export default ConfirmStep;
