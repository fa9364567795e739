import { useEffect, useRef, useState } from "react";
import { Keyboard, StyleSheet, TextInput } from "react-native";
import { createKeystrokeReader } from "./keystrokes";

/** An unseen field that holds the focus, without a keyboard, for scanners that type. */
const HardwareScanner = ({ onCode }) => {
  const input = useRef(null);
  const typed = useRef("");
  const [reader] = useState(createKeystrokeReader);

  // Take the focus back after the user has typed in another field.
  useEffect(() => {
    const subscription = Keyboard.addListener("keyboardDidHide", () =>
      input.current?.focus(),
    );
    return () => subscription.remove();
  }, []);

  const change = (text) => {
    const added = text.startsWith(typed.current)
      ? text.slice(typed.current.length)
      : text;
    reader.add(added, Date.now());
    typed.current = text;
  };

  const submit = () => {
    const code = reader.finish(Date.now());
    typed.current = "";
    input.current.clear();
    if (code) onCode(code);
  };

  return (
    <TextInput
      ref={input}
      testID="hardware-scanner"
      aria-hidden
      autoFocus
      caretHidden
      contextMenuHidden
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoCorrect={false}
      submitBehavior="submit"
      onChangeText={change}
      onSubmitEditing={submit}
      style={styles.unseen}
    />
  );
};

const styles = StyleSheet.create({
  unseen: { position: "absolute", width: 1, height: 1, opacity: 0 },
});

export default HardwareScanner;
