import { Image, ScrollView, StyleSheet } from "react-native";
import mark from "../../assets/icon.png";
import IdentityPrompt from "../../components/auth/IdentityPrompt";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import ErrorNotice from "../../components/common/ErrorNotice";
import { colors, column, space } from "../../constant/theme";
import useWrite from "../../hooks/useWrite";
import { signIn } from "../../services/authService";

const SignInScreen = () => {
  const { run, error } = useWrite(signIn);
  return (
    <ScrollView
      style={styles.screen}
      contentContainerStyle={styles.content}
      keyboardShouldPersistTaps="handled"
    >
      <Image source={mark} alt="" style={styles.mark} />
      <AppText role="heading" variant="headline" style={styles.title}>
        Bedside Clinical Care
      </AppText>
      <Card style={styles.form}>
        <IdentityPrompt action="Sign in" onProof={run} />
        <ErrorNotice error={error} />
      </Card>
    </ScrollView>
  );
};

const styles = StyleSheet.create({
  screen: { backgroundColor: colors.action },
  content: {
    ...column,
    flexGrow: 1,
    justifyContent: "center",
    gap: space.l,
    padding: space.xl,
  },
  mark: { width: 140, height: 140, alignSelf: "center" },
  title: { color: colors.onAction, textAlign: "center" },
  form: { gap: space.m },
});

export default SignInScreen;
