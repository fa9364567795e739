import { StyleSheet, View } from "react-native";
import { space, tones } from "../../constant/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const Badge = ({ text, tone = "neutral", icon }) => (
  <View style={[styles.pill, { backgroundColor: tones[tone].fill }]}>
    {icon && <Icon name={icon} size={14} color={tones[tone].ink} />}
    <AppText variant="badge" tone={tone} style={styles.text}>
      {text}
    </AppText>
  </View>
);

const styles = StyleSheet.create({
  pill: {
    maxWidth: "100%",
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: 12,
  },
  text: { flexShrink: 1 },
});

export default Badge;
