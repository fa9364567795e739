import { useContext } from "react";
import { NavigationContext, useIsFocused } from "@react-navigation/native";
import { StatusBar } from "expo-status-bar";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import {
  PINNED_TEXT_SCALE,
  TARGET,
  colors,
  space,
  tones,
} from "../../constant/theme";
import { useSession } from "../../services/session";
import AppText from "./AppText";
import FlowProgress from "./FlowProgress";
import IconButton from "./IconButton";

// Its own component, so that a change of focus redraws nothing else.
const FocusedStatusBar = (props) => useIsFocused() && <StatusBar {...props} />;

/** Blue; or white, with a row of step icons, when given `progress`. */
const ScreenHeader = ({ title, onBack, action, progress }) => {
  const { top } = useSafeAreaInsets();
  const demo = useSession((session) => session.signInOptions?.demo);
  // Sign-in and the lock screen are outside the navigator.
  const Bar = useContext(NavigationContext) ? FocusedStatusBar : StatusBar;
  const ink = progress ? colors.ink : colors.onAction;
  return (
    <View style={[progress ? styles.flow : styles.blue, { paddingTop: top }]}>
      <Bar style={progress ? "dark" : "light"} />
      {demo && (
        <AppText
          variant="badge"
          tone="warning"
          maxFontSizeMultiplier={1.2}
          style={styles.demo}
        >
          Demo: every person here is invented
        </AppText>
      )}
      <View style={[styles.bar, progress && styles.flowBar]}>
        <View style={styles.side}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label="Back"
              color={ink}
              onPress={onBack}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="title"
          maxFontSizeMultiplier={PINNED_TEXT_SCALE}
          color={ink}
          style={styles.title}
        >
          {title}
        </AppText>
        <View style={styles.side}>
          {action && <IconButton color={ink} {...action} />}
        </View>
      </View>
      {progress && <FlowProgress {...progress} />}
    </View>
  );
};

const styles = StyleSheet.create({
  blue: { backgroundColor: colors.action },
  flow: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  bar: {
    minHeight: 56,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: space.xs,
  },
  flowBar: { minHeight: TARGET },
  demo: { textAlign: "center", backgroundColor: tones.warning.fill },
  side: { width: TARGET },
  title: { flex: 1, textAlign: "center" },
});

export default ScreenHeader;
