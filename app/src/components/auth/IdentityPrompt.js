import { useState } from "react";
import { useSession } from "../../services/session";
import Button from "../common/Button";
import TextField from "../common/TextField";

/** Has someone prove who they are, and calls `onProof` with the body for `identityProof`. */
const IdentityPrompt = ({ action, onProof }) => {
  const [standIn, setStandIn] = useState("");
  const secret = useSession((session) => session.localSecret);
  return (
    <>
      <TextField
        label="User name"
        autoCapitalize="none"
        value={standIn}
        onChange={setStandIn}
      />
      <Button title={action} onPress={() => onProof({ standIn, secret })} />
    </>
  );
};

export default IdentityPrompt;
