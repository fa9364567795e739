import { useState } from "react";
import { StyleSheet } from "react-native";
import { space } from "../../constant/theme";
import useWrite from "../../hooks/useWrite";
import { chooseServer } from "../../services/authService";
import { serverAddress } from "../../services/serverAddress";
import Button from "../common/Button";
import Card from "../common/Card";
import TextField from "../common/TextField";

const ServerForm = ({ onDone }) => {
  const [typed, setTyped] = useState(serverAddress);
  const { run, error } = useWrite(chooseServer, { onDone });
  return (
    <Card style={styles.card}>
      <TextField
        label="Server address"
        hint="Your IT department has it."
        inputMode="url"
        autoCapitalize="none"
        error={error?.message}
        value={typed}
        onChange={setTyped}
      />
      <Button title="Connect" onPress={() => run(typed)} />
    </Card>
  );
};

const styles = StyleSheet.create({ card: { gap: space.m } });

export default ServerForm;
