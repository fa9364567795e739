import { useState } from "react";
import { StyleSheet } from "react-native";
import { isOverdue } from "@bedside/rules/escalation";
import useMe from "../../hooks/useMe";
import useWrite from "../../hooks/useWrite";
import { actOnCriticals } from "../../services/resultService";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import Row from "../common/Row";
import CloseSheet from "./CloseSheet";

/** Take, close or hand back a result, together with its patient's others in the same state. */
const ClinicianActions = ({ result }) => {
  const userId = useMe().user.id;
  const [closing, setClosing] = useState(false);
  const act = useWrite(([action, results, body]) =>
    actOnCriticals(
      action,
      results.map(({ id }) => id),
      body,
    ),
  );
  const { loop, others } = result;
  const open = [result, ...others.filter((one) => one.loopStatus === "open")];
  const mine = [
    result,
    ...others.filter(
      (one) => one.loopStatus === "owned" && one.ownerId === userId,
    ),
  ];

  return (
    <>
      <ErrorNotice error={act.error} />
      {loop.status === "open" && (
        <Button
          title={
            open.length > 1 ? `I'll take all ${open.length}` : "I'll take this"
          }
          icon="hand-left"
          onPress={() => act.run(["own", open])}
        />
      )}
      {isOverdue(loop) && loop.ownerId !== userId && (
        <Button
          title={`Take over from ${loop.ownerName}`}
          icon="hand-left"
          onPress={() => act.run(["own", [result], { takeOver: true }])}
        />
      )}
      {loop.ownerId === userId && (
        <>
          <Row>
            <Button
              title="Hand back"
              variant="outline"
              onPress={() => act.run(["hand-back", mine])}
            />
            <Button
              title={mine.length > 1 ? "Close results" : "Close result"}
              icon="checkmark"
              style={styles.main}
              onPress={() => setClosing(true)}
            />
          </Row>
          <CloseSheet
            results={mine}
            open={closing}
            onClose={() => setClosing(false)}
          />
        </>
      )}
    </>
  );
};

const styles = StyleSheet.create({ main: { flex: 1 } });

export default ClinicianActions;
