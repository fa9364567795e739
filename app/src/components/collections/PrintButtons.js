import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { space } from "../../constant/theme";
import useWrite from "../../hooks/useWrite";
import { printLabels } from "../../services/labelService";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import Notice from "../common/Notice";
import Row from "../common/Row";

/**
 * `kind` is "labels" (with `patientId` and `specimenIds`), "wristband" (with `patientId`)
 * or "badge" (with `userId` and `badgeCode`).
 */
const PrintButtons = ({ kind, ...subject }) => {
  const [warning, setWarning] = useState(null);
  const print = useWrite((format) => printLabels(kind, subject, format), {
    onDone: setWarning,
  });
  const noun = subject.specimenIds?.length === 1 ? "label" : kind;
  return (
    <View style={styles.stack}>
      <Row wrap>
        <Button
          title={`Print ${noun}`}
          icon="print-outline"
          variant="outline"
          onPress={() => print.run("pdf")}
        />
        <Button
          title="ZPL"
          label={`Save ${noun} as ZPL`}
          icon="download-outline"
          variant="plain"
          onPress={() => print.run("zpl")}
        />
      </Row>
      <ErrorNotice error={print.error} />
      {warning ? <Notice tone="warning" text={warning} /> : null}
    </View>
  );
};

const styles = StyleSheet.create({ stack: { gap: space.s, flexShrink: 1 } });

export default PrintButtons;
