import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { colors } from "../../constant/theme";
import SignInScreen from "../../screens/auth/SignInScreen";
import { launchApp } from "../../services/launch";
import { useSession } from "../../services/session";
import Workspace from "./Workspace";

/** Shows its children to a signed-in user, and else the sign-in screen. */
const SessionGate = ({ children }) => {
  const { ready, token, me } = useSession();
  useEffect(launchApp, []);
  return (
    <View style={styles.gate}>
      {ready && me && (
        <Workspace key={me.user.id} locked={!token}>
          {children}
        </Workspace>
      )}
      {ready && !token && <SignInScreen />}
    </View>
  );
};

const styles = StyleSheet.create({
  gate: { flex: 1, backgroundColor: colors.action },
});

export default SessionGate;
