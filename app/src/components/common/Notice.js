import { StyleSheet, View } from "react-native";
import { radius, space, tones } from "../../constant/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const ICONS = {
  danger: "alert-circle",
  warning: "warning",
  success: "checkmark-circle",
  info: "information-circle",
  neutral: "information-circle",
};

/** A tinted message. `strip` runs it edge to edge, under the header. */
const Notice = ({
  text,
  tone = "info",
  icon = ICONS[tone],
  strip,
  children,
}) => (
  <View
    role={tone === "danger" ? "alert" : "status"}
    style={[
      styles.notice,
      { backgroundColor: tones[tone].fill },
      strip && styles.strip,
    ]}
  >
    <Icon name={icon} color={tones[tone].ink} />
    <View style={styles.words}>
      <AppText variant="label" tone={tone}>
        {text}
      </AppText>
      {children}
    </View>
  </View>
);

const styles = StyleSheet.create({
  notice: {
    flexDirection: "row",
    gap: space.s,
    padding: space.m,
    borderRadius: radius.control,
  },
  strip: {
    borderRadius: 0,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
  words: { flex: 1, gap: space.xs },
});

export default Notice;
