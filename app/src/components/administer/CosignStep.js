import { useState } from "react";
import { isPackOf } from "@bedside/rules/packs";
import { CHECKS } from "@bedside/rules/refusals";
import useWrite from "../../hooks/useWrite";
import { checkCosignBadge } from "../../services/marService";
import IdentityPrompt from "../auth/IdentityPrompt";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import ErrorNotice from "../common/ErrorNotice";
import Notice from "../common/Notice";
import Scanner from "../scanner/Scanner";
import DoseHeading from "./DoseHeading";
import StepScreen from "./StepScreen";

const checkBadge = ({ code, typedReason }) =>
  checkCosignBadge({
    cosignBadgeCode: code,
    typedCodes: typedReason && [
      { field: "cosignBadgeCode", reason: typedReason },
    ],
  });

/** The co-signer's view: the patient, the drug and the amount that they are witnessing. */
const CosignStep = ({ flow }) => {
  const { giving, verdict, measure, act } = flow;
  const [isSigningIn, setSigningIn] = useState(false);
  const badge = useWrite(checkBadge, {
    onDone: ({ displayName }, scan) =>
      act("signed", { signature: { badge: scan, name: displayName } }),
  });
  const isNotABadge = (code) =>
    flow.isStillInView(code) || isPackOf(code, giving.order.medication);

  return (
    <StepScreen
      flow={flow}
      title="Co-sign"
      stage={2}
      onBack={() => act("panelShown", { panel: null })}
      top={
        !isSigningIn && (
          <Scanner
            compact
            subject="badge"
            prompt="Scan the co-signer's badge"
            paused={badge.busy}
            ignore={isNotABadge}
            onScan={badge.run}
          />
        )
      }
      footer={
        <Button
          title={isSigningIn ? "Scan a badge instead" : "Sign in instead"}
          variant="outline"
          onPress={() => setSigningIn(!isSigningIn)}
        />
      }
    >
      <ErrorNotice error={badge.error} />
      {!badge.error && (
        <Notice tone="warning" icon="people" text={CHECKS.cosign[1]} />
      )}
      <Card>
        <AppText variant="secondary">You are witnessing</AppText>
        <DoseHeading
          order={giving.order}
          amount={verdict.body.givenAmount}
          measure={measure}
        />
      </Card>
      {isSigningIn && (
        <IdentityPrompt
          action="Co-sign"
          onProof={(proof) =>
            act("signed", { signature: { proof, name: "Signed in" } })
          }
        />
      )}
    </StepScreen>
  );
};

export default CosignStep;
