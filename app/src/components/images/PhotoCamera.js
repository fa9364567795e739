import { useState } from "react";
import { useIsFocused } from "@react-navigation/native";
import { CameraView } from "expo-camera";
import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import { useSession } from "../../services/session";
import AppText from "../common/AppText";
import CameraGate from "../scanner/CameraGate";

/** The viewfinder. `ref` is empty while the camera is off or not allowed. */
const PhotoCamera = ({ ref }) => {
  const [broken, setBroken] = useState(false);
  const unlocked = useSession((session) => Boolean(session.token));
  const on = useIsFocused() && unlocked && !broken;
  return (
    <View style={styles.viewfinder}>
      <CameraGate>
        {broken && (
          <AppText color={colors.onAction}>The camera did not start.</AppText>
        )}
        {on && (
          <CameraView
            ref={ref}
            facing="back"
            onMountError={() => setBroken(true)}
            style={StyleSheet.absoluteFill}
          />
        )}
      </CameraGate>
    </View>
  );
};

const styles = StyleSheet.create({
  viewfinder: { flex: 1, padding: space.l, backgroundColor: colors.viewfinder },
});

export default PhotoCamera;
