import { useState } from "react";
import { proveAtProvider } from "../../services/authService";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";

/** Sends someone to the organisation's own login. Other props go to the button. */
const ProviderPrompt = ({ action, onProof, ...look }) => {
  const [error, setError] = useState(null);
  const [checking, setChecking] = useState(false);

  const prove = async () => {
    setError(null);
    const proof = await proveAtProvider().catch(setError);
    if (!proof) return;
    setChecking(true);
    await onProof(proof);
    setChecking(false);
  };

  return (
    <>
      <Button
        {...look}
        title={checking ? "Checking…" : action}
        icon="business"
        disabled={checking}
        // Not awaited: a browser cannot tell when the login window is closed.
        onPress={() => void prove()}
      />
      <ErrorNotice error={error} />
    </>
  );
};

export default ProviderPrompt;
