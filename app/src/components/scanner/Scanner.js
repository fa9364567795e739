import { useRef, useState } from "react";
import { useIsFocused } from "@react-navigation/native";
import { StyleSheet, View, useWindowDimensions } from "react-native";
import { colors, radius, space } from "../../constant/theme";
import { buzzAccepted } from "../../services/feedback";
import { noteActivity } from "../../services/idleLock";
import { serverNow } from "../../services/serverClock";
import { useSession } from "../../services/session";
import AppText from "../common/AppText";
import Button from "../common/Button";
import BarcodeCamera from "./BarcodeCamera";
import CameraGate from "./CameraGate";
import DemoCodeSheet from "./DemoCodeSheet";
import HardwareScanner from "./HardwareScanner";
import TypedCodeSheet from "./TypedCodeSheet";

// A camera reports a code for as long as it sees it. It must leave the view to count again.
const REPEAT_GAP_MS = 1500;

/**
 * The one scanner: camera, hardware scanner, or typing with a reason.
 * Calls `onScan({code, at, typedReason?})`, where `at` is the server's time.
 * `subject` is "wristband", "medication", "label" or "badge". Keep it mounted from one step to
 * the next, and let `ignore(code)` drop a code that an earlier step took and is still in view.
 */
const Scanner = ({
  subject,
  prompt = `Scan the ${subject}`,
  onScan,
  ignore,
  paused,
  compact,
  scanOnly,
}) => {
  const [torch, setTorch] = useState(false);
  const [sheet, setSheet] = useState(null);
  const lastSeen = useRef(new Map());
  const { height } = useWindowDimensions();
  const demo = useSession((session) => session.signInOptions?.demo);
  const unlocked = useSession((session) => Boolean(session.token));
  const active = useIsFocused() && unlocked;
  const listening = active && !paused && !sheet;

  const deliver = (code, typedReason) => {
    setSheet(null);
    noteActivity();
    buzzAccepted();
    onScan({ code, at: serverNow(), ...(typedReason && { typedReason }) });
  };

  const hear = (code) => {
    if (listening && !ignore?.(code)) deliver(code);
  };

  const see = (code) => {
    const repeat = Date.now() - lastSeen.current.get(code) < REPEAT_GAP_MS;
    if (listening || repeat) lastSeen.current.set(code, Date.now());
    if (!repeat) hear(code);
  };

  const control = (props) => (
    <Button variant="onBlack" style={styles.pill} {...props} />
  );

  return (
    <View
      style={[styles.scanner, { minHeight: height * (compact ? 0.24 : 0.36) }]}
    >
      <CameraGate>
        {active && <BarcodeCamera torch={torch} onCode={see} />}
        <View style={styles.frame} />
      </CameraGate>
      <AppText variant="label" color={colors.onAction} style={styles.prompt}>
        {prompt}
      </AppText>
      <View style={styles.controls}>
        {control({
          icon: torch ? "flashlight" : "flashlight-outline",
          label: torch ? "Torch off" : "Torch on",
          onPress: () => setTorch(!torch),
        })}
        {!scanOnly &&
          control({ title: "Type a code", onPress: () => setSheet("type") })}
        {demo &&
          control({ title: "Demo codes", onPress: () => setSheet("demo") })}
      </View>
      {listening && <HardwareScanner onCode={hear} />}
      {sheet === "type" && (
        <TypedCodeSheet
          subject={subject}
          onEnter={deliver}
          onClose={() => setSheet(null)}
        />
      )}
      {sheet === "demo" && (
        <DemoCodeSheet
          subject={subject}
          onPick={deliver}
          onClose={() => setSheet(null)}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  scanner: {
    alignItems: "center",
    gap: space.s,
    padding: space.m,
    overflow: "hidden",
    backgroundColor: colors.viewfinder,
  },
  frame: {
    flexGrow: 1,
    minHeight: 72,
    width: "72%",
    maxWidth: 420,
    borderWidth: 3,
    borderColor: colors.viewfinderFrame,
    borderRadius: radius.card,
  },
  prompt: {
    paddingHorizontal: space.m,
    borderRadius: radius.card,
    textAlign: "center",
    backgroundColor: colors.viewfinder,
  },
  controls: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "center",
    gap: space.s,
  },
  pill: { borderRadius: radius.pill },
});

export default Scanner;
