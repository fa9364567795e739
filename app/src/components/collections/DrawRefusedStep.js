import { useNavigation } from "@react-navigation/native";
import { orderOfDrawAdvice } from "@bedside/rules/orderOfDraw";
import Button from "../common/Button";
import Card from "../common/Card";
import Detail from "../common/Detail";
import Notice from "../common/Notice";
import RefusalPanel from "../common/RefusalPanel";
import Screen from "../common/Screen";
import { tubeTitle } from "./tubeWords";

const WORDS = {
  patient: ["Wrong wristband", "Do not draw. Check who is in the bed."],
  label: ["Wrong label", "Do not put it on this tube."],
  discharged: ["Patient discharged", "Do not draw."],
  "order-ended": ["Order cancelled", "Do not draw this tube."],
  "already-recorded": ["Already recorded", "Do not draw it again."],
  tube: ["Wrong tube type", "Draw it in the tube that was ordered."],
  volume: ["Impossible volume", "Check the volume that you entered."],
};

const wordsFor = ({ check, scanExpired, otherPatient }) => {
  if (scanExpired) return ["Scan expired"];
  if (otherPatient) return ["Wrong label", "Take it away from this bedside."];
  return WORDS[check] ?? ["Refused"];
};

const describeTube = (tube) => `${tubeTitle(tube)} · ${tube.test}`;

const comparison = ({ check, entry, labelOwner, capacityMl }, tube) => {
  if (check === "label" && tube) {
    return [
      labelOwner && ["You scanned", describeTube(labelOwner)],
      ["Expected", describeTube(tube)],
    ].filter(Boolean);
  }
  if (check === "tube") {
    return [
      ["You chose", entry.tubeType],
      ["Ordered", describeTube(tube)],
    ];
  }
  if (check !== "volume") return [];
  return [
    ["You entered", `${entry.volumeMl} mL`],
    ["Possible", `More than 0, up to ${capacityMl} mL`],
  ];
};

const DrawRefusedStep = ({ draw, frame }) => {
  const navigation = useNavigation();
  const { refusal, tube, plan, wristband } = draw;
  const [title, advice] = wordsFor(refusal);
  const details = comparison(refusal, tube);
  const other = refusal.otherSpecimenId && wristband && refusal.labelOwner;
  const orderAdvice = other && orderOfDrawAdvice(other, plan.waiting);
  const canGoOn = refusal.check !== "discharged";
  const again = tube ? "Scan again" : "Continue";

  return (
    <Screen
      {...frame}
      title={title}
      onBack={canGoOn ? draw.resume : undefined}
      footer={
        <>
          {canGoOn && (
            <Button
              title={draw.label ? "Correct it" : again}
              onPress={draw.resume}
            />
          )}
          {other ? (
            <Button
              title={`Switch to ${other.type.name}`}
              variant="outline"
              onPress={() => draw.takeLabel(refusal.label, other)}
            />
          ) : (
            <Button
              title="Leave this patient"
              variant="outline"
              onPress={navigation.goBack}
            />
          )}
        </>
      }
    >
      <RefusalPanel
        message={refusal.message}
        advice={other ? orderAdvice : advice}
      />
      {other && !orderAdvice && (
        <Notice text="Switching keeps the order of draw." />
      )}
      {details.length > 0 && (
        <Card>
          {details.map(([label, value]) => (
            <Detail key={label} label={label} value={value} />
          ))}
        </Card>
      )}
    </Screen>
  );
};

export default DrawRefusedStep;
