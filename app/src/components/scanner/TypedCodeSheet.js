import { useEffect, useState } from "react";
import { CODE_LENGTH, NAME_LENGTH } from "@bedside/rules/forms/fields";
import Button from "../common/Button";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import { useCodeEntry } from "./codeEntry";

const REASONS = [
  "Barcode damaged",
  "Barcode will not scan",
  "Camera not working",
];

const TypedCodeSheet = ({ subject, onEnter, onClose }) => {
  const [code, setCode] = useState("");
  const [reason, setReason] = useState("");
  const [tried, setTried] = useState(false);

  useEffect(() => {
    useCodeEntry.setState({ open: true });
    return () => useCodeEntry.setState({ open: false });
  }, []);

  const enter = () => {
    setTried(true);
    if (code.trim() && reason.trim()) onEnter(code.trim(), reason.trim());
  };
  const missing = (value, problem) =>
    tried && !value.trim() ? problem : undefined;

  return (
    <Sheet
      title={`Type the ${subject} code`}
      onClose={onClose}
      footer={<Button title="Use this code" onPress={enter} />}
    >
      <TextField
        label="Code"
        required
        autoCapitalize="none"
        secureTextEntry={subject === "badge"}
        maxLength={CODE_LENGTH}
        value={code}
        onChange={setCode}
        error={missing(
          code,
          "Type the code that is printed under the barcode.",
        )}
      />
      <TextField
        label="Reason"
        required
        suggestions={REASONS}
        maxLength={NAME_LENGTH}
        value={reason}
        onChange={setReason}
        hint="Typed codes are audited."
        error={missing(reason, "Say why it cannot be scanned.")}
      />
    </Sheet>
  );
};

export default TypedCodeSheet;
