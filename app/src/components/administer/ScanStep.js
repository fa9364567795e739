import { waitingDoses } from "@bedside/rules/medPass";
import useAnnouncement from "../../hooks/useAnnouncement";
import Button from "../common/Button";
import Notice from "../common/Notice";
import Section from "../common/Section";
import DoseCard from "../mar/DoseCard";
import Scanner from "../scanner/Scanner";
import StepScreen from "./StepScreen";

const wordsFor = ({ step, pass, measure }) => {
  if (step === "wristband")
    return { title: "Scan wristband", subject: "wristband", stage: 0 };
  const title =
    step === "morePacks"
      ? `Scan ${pass.packs.length + 1} of ${measure.pieces}`
      : "Scan medication";
  return { title, subject: "medication", stage: 1 };
};

/** The wristband, then each pack. One scanner serves both, so that its camera stays on. */
const ScanStep = ({ flow, onLeave }) => {
  const { step, pass, mar, act } = flow;
  const { title, subject, stage } = wordsFor(flow);
  const inHand = flow.giving ?? flow.chosen;
  const waiting = inHand ? [inHand] : waitingDoses(mar, flow.clock.now);
  const recorded =
    !pass.target &&
    pass.lastGiven &&
    `Recorded as given: ${pass.lastGiven.summary}`;
  const isFinished = step === "pack" && recorded && waiting.length === 0;
  useAnnouncement(recorded);
  const backToDose =
    step === "morePacks" ? () => act("panelShown", { panel: null }) : undefined;

  return (
    <StepScreen
      flow={flow}
      title={isFinished ? "All due doses done" : title}
      stage={isFinished ? 3 : stage}
      onBack={backToDose}
      top={
        <Scanner
          subject={subject}
          onScan={flow.onScan}
          ignore={flow.isStillInView}
          compact={step !== "wristband"}
        />
      }
      footer={
        <Button
          title={backToDose ? "Back to the dose" : "Back to medications"}
          variant={isFinished ? "solid" : "outline"}
          onPress={backToDose ?? onLeave}
        />
      }
    >
      {step === "wristband" && (pass.wristband || pass.target) && (
        <Notice text="Scan the wristband again. A scan lasts 10 minutes, and only while you stay with this patient." />
      )}
      {step === "wristband" && pass.target && (
        <Notice
          tone="warning"
          text="This dose is not recorded yet. What you entered is kept."
        />
      )}
      {recorded && <Notice tone="success" text={recorded} />}
      {waiting.length > 0 && (
        <Section title="To give now">
          {waiting.map(({ order, dose }) => (
            <DoseCard key={dose?.id ?? order.id} {...{ mar, order, dose }} />
          ))}
        </Section>
      )}
    </StepScreen>
  );
};

export default ScanStep;
