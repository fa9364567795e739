import { useState } from "react";
import { StyleSheet } from "react-native";
import { isUnclosed } from "@bedside/rules/escalation";
import { resultText } from "@bedside/rules/resultFlags";
import { openScreen } from "../../navigation/navigationRef";
import { withdrawResult } from "../../services/resultService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ReasonSheet from "../common/ReasonSheet";
import Row from "../common/Row";
import SendSheet from "./SendSheet";

const REASONS = ["Wrong patient", "Unsuitable sample", "Entered twice"];

const AdminActions = ({ result }) => {
  const [sheet, setSheet] = useState(null);
  const shut = () => setSheet(null);
  const untaken = result.others.filter((one) => one.loopStatus === "open");
  return (
    <>
      {result.loop && isUnclosed(result.loop) && (
        <Button
          title="Send to a clinician"
          icon="arrow-redo"
          onPress={() => setSheet("send")}
        />
      )}
      <Row>
        <Button
          title="Correct"
          variant="outline"
          style={styles.half}
          onPress={() => openScreen("CorrectResult", { resultId: result.id })}
        />
        <Button
          title="Withdraw"
          variant="danger"
          style={styles.half}
          onPress={() => setSheet("withdraw")}
        />
      </Row>
      {sheet === "send" && (
        <SendSheet
          resultIds={[result, ...untaken].map(({ id }) => id)}
          onClose={shut}
        />
      )}
      {sheet === "withdraw" && (
        <ReasonSheet
          title="Withdraw result"
          suggestions={REASONS}
          send={(body) => withdrawResult(result.id, body)}
          onClose={shut}
        >
          <AppText>
            {resultText(result)} will be struck through, and everyone who was
            alerted will be told.
          </AppText>
        </ReasonSheet>
      )}
    </>
  );
};

const styles = StyleSheet.create({ half: { flex: 1 } });

export default AdminActions;
