import { useState } from "react";
import { useSession } from "../../services/session";
import Button from "../common/Button";
import TextField from "../common/TextField";

/** The local stand-in asks only for a name. `children(proveAs)` may add one-tap choices. */
const LocalPrompt = ({ action, onProof, children }) => {
  const { signInOptions, localSecret } = useSession();
  const [userName, setUserName] = useState("");
  const [typedSecret, setTypedSecret] = useState("");
  const [problem, setProblem] = useState(null);

  const proveAs = (standIn) => {
    setProblem(standIn ? null : "Type a user name.");
    const secret = localSecret || typedSecret.trim() || undefined;
    return standIn && onProof({ standIn, secret });
  };
  const submit = () => proveAs(userName.trim());

  return (
    <>
      {signInOptions.needsSecret && !localSecret && (
        <TextField
          label="Secret"
          hint="Open the link that the server printed, or paste what follows its #secret="
          secureTextEntry
          value={typedSecret}
          onChange={setTypedSecret}
        />
      )}
      {children?.(proveAs)}
      <TextField
        label="User name"
        autoCapitalize="none"
        error={problem}
        value={userName}
        onChange={setUserName}
        onSubmitEditing={submit}
      />
      <Button title={action} onPress={submit} />
    </>
  );
};

export default LocalPrompt;
