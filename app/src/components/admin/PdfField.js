import { getDocumentAsync } from "expo-document-picker";
import { StyleSheet } from "react-native";
import useWrite from "../../hooks/useWrite";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Field from "../common/Field";
import Icon from "../common/Icon";
import IconButton from "../common/IconButton";
import Row from "../common/Row";

/** Holds the saved file's id, a file that was just picked, or nothing. */
const PdfField = ({ value, onChange, error, ...field }) => {
  const pick = useWrite(
    () => getDocumentAsync({ type: "application/pdf", base64: false }),
    { onDone: ({ assets }) => assets && onChange(assets[0]) },
  );
  return (
    <Field {...field} error={error ?? pick.error?.message}>
      {value ? (
        <Row>
          <Icon name="document-attach-outline" />
          <AppText style={styles.name}>{value.name ?? "Attached"}</AppText>
          <IconButton
            icon="close"
            label="Remove the PDF"
            onPress={() => onChange(null)}
          />
        </Row>
      ) : null}
      <Button
        title={value ? "Choose another PDF" : "Choose a PDF"}
        icon="attach"
        variant="outline"
        // Some browsers never report a cancelled picker, so the button does not wait for it.
        onPress={() => void pick.run()}
      />
    </Field>
  );
};

const styles = StyleSheet.create({ name: { flex: 1 } });

export default PdfField;
