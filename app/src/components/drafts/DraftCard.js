import { StyleSheet } from "react-native";
import { space } from "../../constant/theme";
import useWardClock from "../../hooks/useWardClock";
import { openScreen } from "../../navigation/navigationRef";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Button from "../common/Button";
import Card from "../common/Card";
import Row from "../common/Row";
import { DRAFT_STATES } from "./wording";

const REOPEN = { refused: "Fix", unfinished: "Carry on" };

const DraftCard = ({ draft, onDiscard }) => {
  const { id, state, title, patientName, body, refusal, fix } = draft;
  const { timeText } = useWardClock();
  const reopen = () =>
    openScreen(fix.screen, { ...fix.params, draft: { id, body } });
  return (
    <Card tone={DRAFT_STATES[state].tone}>
      <AppText variant="heading">{title}</AppText>
      {patientName && <AppText>{patientName}</AppText>}
      <Row wrap>
        <Badge {...DRAFT_STATES[state]} />
        {body.writtenAt && (
          <AppText variant="secondary">{`Written ${timeText(body.writtenAt)}`}</AppText>
        )}
      </Row>
      {refusal && <AppText tone="danger">{refusal}</AppText>}
      <Row style={styles.actions}>
        <Button
          title="Discard"
          variant="danger"
          style={styles.action}
          onPress={onDiscard}
        />
        {REOPEN[state] && (
          <Button
            title={REOPEN[state]}
            style={styles.action}
            onPress={reopen}
          />
        )}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: { marginTop: space.s },
  action: { flex: 1 },
});

export default DraftCard;
