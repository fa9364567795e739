import { useNavigation } from "@react-navigation/native";
import { sameCode } from "@bedside/rules/scannedText";
import { countText } from "../../utils/countText";
import useMe from "../../hooks/useMe";
import Button from "../common/Button";
import Card from "../common/Card";
import ErrorNotice from "../common/ErrorNotice";
import Notice from "../common/Notice";
import Screen from "../common/Screen";
import Section from "../common/Section";
import Scanner from "../scanner/Scanner";
import DrawChanges from "./DrawChanges";
import DrawNotes from "./DrawNotes";
import TubeSummary from "./TubeSummary";
import useNextPatient from "./useNextPatient";
import { needsRedraw } from "./worklist";

/** The end of a visit. The scanner stays on, so that the next patient takes no tap. */
const DrawFinishedStep = ({ draw, frame, sheets }) => {
  const navigation = useNavigation();
  const { user } = useMe();
  const { patient, plan, tubes, wristband, justDrawn } = draw;
  const next = useNextPatient(navigation.replace);
  const collected = plan.draw.filter(
    ({ collectedBy }) => collectedBy === user.id,
  );
  const missed = tubes.filter(needsRedraw);
  const stillInView = (code) =>
    [patient.wristbandCode, justDrawn?.code].some(
      (own) => own && sameCode(code, own),
    );
  const route = (read) =>
    wristband && tubes.some(({ labelCode }) => sameCode(read.code, labelCode))
      ? draw.scan(read)
      : next.run(read);

  return (
    <Screen
      {...frame}
      title={plan.draw.length > 0 ? "Draw finished" : "Nothing to collect"}
      top={
        <Scanner
          compact
          subject="wristband"
          prompt="Scan the next patient's wristband"
          paused={next.busy || Boolean(sheets.open)}
          ignore={stillInView}
          onScan={route}
        />
      }
      footer={<Button title="Done" onPress={navigation.goBack} />}
    >
      <ErrorNotice error={next.error} />
      <DrawChanges draw={draw} />
      {plan.draw.length === 0 && (
        <Notice text="This patient has no pending tubes." />
      )}
      {collected.length > 0 && (
        <Notice
          tone="success"
          text={`${countText(collected.length, "tube")} collected.`}
        />
      )}
      {missed.map((tube) => (
        <Card key={tube.id} tone="warning">
          <TubeSummary tube={tube} />
          <Button
            title="Order a redraw"
            variant="outline"
            onPress={() => sheets.redraw(tube)}
          />
        </Card>
      ))}
      {collected.length > 0 && <DrawNotes tubes={collected} />}
      {collected.map((tube) => (
        <Card key={tube.id}>
          <TubeSummary tube={tube} />
        </Card>
      ))}
      {plan.later.length > 0 && (
        <Section title="Due later">
          {plan.later.map((tube) => (
            <Card key={tube.id} onPress={() => draw.choose(tube)}>
              <TubeSummary tube={tube} showDue />
            </Card>
          ))}
        </Section>
      )}
    </Screen>
  );
};

export default DrawFinishedStep;
