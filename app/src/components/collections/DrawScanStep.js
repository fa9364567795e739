import { useWindowDimensions } from "react-native";
import { collectionCautions } from "@bedside/rules/collectionChecks";
import { orderOfDrawAdvice } from "@bedside/rules/orderOfDraw";
import { openScreen } from "../../navigation/navigationRef";
import { useConnection } from "../../services/connection";
import Button from "../common/Button";
import Card from "../common/Card";
import CautionPanel from "../common/CautionPanel";
import Notice from "../common/Notice";
import Screen from "../common/Screen";
import Section from "../common/Section";
import Scanner from "../scanner/Scanner";
import DrawChanges from "./DrawChanges";
import OfflineNotice from "./OfflineNotice";
import TubeSummary from "./TubeSummary";

const titleOf = ({ wristband, plan, tube }) => {
  if (!wristband) return "Scan wristband";
  const position = plan.draw.indexOf(tube) + 1;
  return position
    ? `Scan tube ${position} of ${plan.draw.length}`
    : "Scan tube";
};

const ROOMY_HEIGHT = 720;

/** Keeps the next tube in view: only the last finished one stays above it, if there is room. */
const inViewOrder = ({ draw, waiting }, roomy) => {
  const finished = draw.filter((tube) => !waiting.includes(tube));
  const above = roomy ? finished.splice(-1) : [];
  return [...above, ...waiting, ...finished];
};

/** The wristband, and then each label. One scanner serves both, so it knows what it has just seen. */
const DrawScanStep = ({ draw, frame, sheets }) => {
  const { patient, plan, tube, wristband } = draw;
  const online = useConnection((connection) => connection.online);
  const roomy = useWindowDimensions().height >= ROOMY_HEIGHT;
  const advice = orderOfDrawAdvice(tube, plan.waiting);
  // Said before the needle goes in, and again when the tube is confirmed.
  const cautions = collectionCautions(draw.facts, tube);
  const toDraw = plan.waiting.includes(tube) ? plan.waiting : [tube];

  const card = (one, props) => (
    <Card
      key={one.id}
      selected={one === tube}
      onPress={one.status === "pending" ? () => draw.choose(one) : undefined}
    >
      <TubeSummary tube={one} note={one === tube && "Next"} {...props} />
    </Card>
  );
  const scanner = (
    <Scanner
      compact
      subject={wristband ? "label" : "wristband"}
      prompt={
        wristband ? `Scan the ${tube.type.name} label` : "Scan the wristband"
      }
      paused={Boolean(sheets.open)}
      onScan={draw.scan}
    />
  );

  return (
    <Screen
      {...frame}
      title={titleOf(draw)}
      action={{
        icon: "print-outline",
        label: "Labels and history",
        onPress: () => openScreen("Specimens", { patientId: patient.id }),
      }}
      top={online ? scanner : <OfflineNotice />}
      footer={
        <Button
          title="Not collected"
          variant="outline"
          disabled={!online}
          onPress={() =>
            sheets.notCollected([...plan.waiting, ...plan.later], toDraw)
          }
        />
      }
    >
      {draw.left && (
        <Notice text="The wristband scan has expired. Scan it again." />
      )}
      <DrawChanges draw={draw} />
      {advice && <Notice tone="warning" text={advice} />}
      <CautionPanel cautions={cautions} />
      {inViewOrder(plan, roomy).map((one) =>
        card(one, { position: plan.draw.indexOf(one) + 1 }),
      )}
      {plan.later.length > 0 && (
        <Section title="Due later">
          {plan.later.map((one) => card(one, { showDue: true }))}
        </Section>
      )}
    </Screen>
  );
};

export default DrawScanStep;
