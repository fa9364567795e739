import { useEffect } from "react";
import { useMutation } from "@tanstack/react-query";
import { ActivityIndicator, StyleSheet } from "react-native";
import { colors, radius } from "../../constant/theme";
import useWrite from "../../hooks/useWrite";
import { loadSignInOptions, signIn } from "../../services/authService";
import { useSession } from "../../services/session";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import LocalSignIn from "./LocalSignIn";
import ProviderPrompt from "./ProviderPrompt";

/** Asks the server how it signs people in, and offers that. */
const SignInMethod = () => {
  const options = useSession((session) => session.signInOptions);
  const { run, error } = useWrite(signIn);
  const { mutate: load, error: unreachable } = useMutation({
    mutationFn: loadSignInOptions,
  });
  useEffect(() => load(), [load]);

  if (!options) {
    return unreachable ? (
      <>
        <ErrorNotice error={unreachable} />
        <Button title="Retry" variant="onBlue" onPress={load} />
      </>
    ) : (
      <ActivityIndicator color={colors.onAction} aria-label="Connecting" />
    );
  }
  return (
    <>
      <ErrorNotice error={error} />
      {options.method === "local" ? (
        <LocalSignIn options={options} onProof={run} />
      ) : (
        <ProviderPrompt
          action="Sign in with your organisation"
          variant="onBlue"
          style={styles.pill}
          onProof={run}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  pill: { minHeight: 56, borderRadius: radius.pill },
});

export default SignInMethod;
