import { useEffect, useState } from "react";
import { StatusBar } from "expo-status-bar";
import {
  Image,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import mark from "../../assets/icon.png";
import LockedAlertBanner from "../../components/alerts/LockedAlertBanner";
import ServerForm from "../../components/auth/ServerForm";
import SignInMethod from "../../components/auth/SignInMethod";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import { draftsText } from "../../components/drafts/wording";
import { colors, space } from "../../constant/theme";
import useMe from "../../hooks/useMe";
import { signOut } from "../../services/authService";
import { countAllDrafts } from "../../services/draftStore";
import { CAN_CHOOSE_SERVER, serverAddress } from "../../services/serverAddress";

/** Also the lock screen, so it shows no patient data. */
const SignInScreen = () => {
  const lockedFor = useMe()?.user.displayName;
  const { top, bottom } = useSafeAreaInsets();
  const [choosingServer, setChoosingServer] = useState(!serverAddress());
  const [drafts, setDrafts] = useState(0);
  useEffect(() => {
    countAllDrafts().then(setDrafts);
  }, [lockedFor]);

  const quietButton = (title, onPress) => (
    <Button title={title} onPress={onPress} />
  );

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[styles.screen, { paddingTop: top }]}
    >
      <StatusBar style="light" />
      <LockedAlertBanner />
      <ScrollView
        contentContainerStyle={[
          styles.content,
          { paddingBottom: bottom + space.xl },
        ]}
        keyboardShouldPersistTaps="handled"
      >
        {!lockedFor && <Image source={mark} alt="" style={styles.mark} />}
        <AppText role="heading" variant="headline" style={styles.words}>
          {lockedFor ? "Locked" : "Bedside Clinical Care"}
        </AppText>
        {lockedFor && (
          <AppText style={styles.words}>
            {`Sign in as ${lockedFor} to carry on, or as yourself to take over this phone.`}
          </AppText>
        )}
        {choosingServer ? (
          <ServerForm onDone={() => setChoosingServer(false)} />
        ) : (
          <SignInMethod />
        )}
        {drafts > 0 && (
          <Notice
            tone="warning"
            icon="cloud-upload"
            text={`This phone holds ${draftsText(drafts)}, kept for whoever wrote ${drafts === 1 ? "it" : "them"}.`}
          />
        )}
        {lockedFor && quietButton("Sign out", signOut)}
        {!lockedFor &&
          !choosingServer &&
          CAN_CHOOSE_SERVER &&
          quietButton("Change server", () => setChoosingServer(true))}
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.action },
  content: {
    width: "100%",
    maxWidth: 440,
    alignSelf: "center",
    flexGrow: 1,
    justifyContent: "center",
    gap: space.l,
    padding: space.xl,
  },
  mark: { width: 120, height: 120, alignSelf: "center" },
  words: { color: colors.onAction, textAlign: "center" },
});

export default SignInScreen;
