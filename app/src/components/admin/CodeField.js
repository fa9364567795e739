import { useState } from "react";
import { getRandomBytes } from "expo-crypto";
import { StyleSheet, View } from "react-native";
import { scannedText } from "@bedside/rules/scannedText";
import { space } from "../../constant/theme";
import Button from "../common/Button";
import Row from "../common/Row";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import Scanner from "../scanner/Scanner";

// No I, L, O or U, which are misread when a code has to be typed.
const ALPHABET = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const CODE_LENGTH = 10;

const newCode = () =>
  Array.from(
    getRandomBytes(CODE_LENGTH),
    (byte) => ALPHABET[byte % ALPHABET.length],
  ).join("");

/** A code that is typed or scanned, or made up when it is `printable`. `multiline` takes several. */
const CodeField = ({
  subject,
  printable,
  fromScan = scannedText,
  ...field
}) => {
  const [scanning, setScanning] = useState(false);
  const { value, onChange, multiline, label } = field;
  const take = ({ code }) => {
    setScanning(false);
    const earlier = multiline ? `${value}\n`.trimStart() : "";
    onChange(earlier + fromScan(code));
  };
  return (
    <View style={styles.field}>
      <TextField autoCapitalize="none" {...field} />
      <Row wrap>
        <Button
          title="Scan"
          label={`Scan ${label.toLowerCase()}`}
          icon="barcode-outline"
          variant="outline"
          onPress={() => setScanning(true)}
        />
        {printable && !value && (
          <Button
            title="Make a code"
            variant="plain"
            onPress={() => onChange(newCode())}
          />
        )}
      </Row>
      {scanning && (
        <Sheet title={label} onClose={() => setScanning(false)}>
          <Scanner subject={subject} scanOnly onScan={take} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({ field: { gap: space.s } });

export default CodeField;
