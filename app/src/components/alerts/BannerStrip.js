import { Pressable, StyleSheet, View } from "react-native";
import {
  TARGET,
  colors,
  pressedStyle,
  space,
  tones,
} from "../../constant/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";

const LOOKS = {
  critical: { ink: colors.onAction, fill: colors.danger },
  ...tones,
};

// It sits above every screen, so it may not grow to fill one.
const MAX_TEXT_SCALE = 1.3;

const BannerStrip = ({ look, icon, title, detail, onPress }) => {
  const { ink, fill } = LOOKS[look];
  const Box = onPress ? Pressable : View;
  const box = [styles.strip, { backgroundColor: fill }];
  const line = { color: ink, maxFontSizeMultiplier: MAX_TEXT_SCALE };
  return (
    <View role={look === "critical" ? "alert" : "status"}>
      <Box
        role={onPress && "button"}
        onPress={onPress}
        style={onPress ? ({ pressed }) => [box, pressed && pressedStyle] : box}
      >
        <Icon name={icon} color={ink} />
        <View style={styles.words}>
          <AppText variant="label" {...line}>
            {title}
          </AppText>
          <AppText variant="secondary" {...line}>
            {detail}
          </AppText>
        </View>
        {onPress && <Icon name="chevron-forward" color={ink} />}
      </Box>
    </View>
  );
};

const styles = StyleSheet.create({
  strip: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  words: { flex: 1 },
});

export default BannerStrip;
