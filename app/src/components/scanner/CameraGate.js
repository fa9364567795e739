import { useEffect } from "react";
import { useCameraPermissions } from "expo-camera";
import { AppState, Linking, Platform, StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import AppText from "../common/AppText";
import Button from "../common/Button";

const IN_BROWSER = Platform.OS === "web";

/** Shows its children once the camera is allowed, and else how to allow it. For a dark ground. */
const CameraGate = ({ children }) => {
  const [permission, ask, recheck] = useCameraPermissions({
    request: true,
    get: false,
  });
  // Coming back from Settings.
  useEffect(() => {
    const subscription = AppState.addEventListener(
      "change",
      (state) => state === "active" && recheck(),
    );
    return () => subscription.remove();
  }, [recheck]);

  if (permission?.granted) return children;
  return (
    <View style={styles.prompt}>
      {permission && (
        <>
          <AppText color={colors.onAction} style={styles.text}>
            {IN_BROWSER
              ? "No camera access. Allow it in this site's browser settings."
              : "No camera access. Allow it in Settings."}
          </AppText>
          <Button
            variant="onBlue"
            title={IN_BROWSER ? "Try the camera again" : "Open Settings"}
            onPress={IN_BROWSER ? ask : () => Linking.openSettings()}
          />
        </>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  prompt: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
  },
  text: { textAlign: "center" },
});

export default CameraGate;
