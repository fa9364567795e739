import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import AppText from "./AppText";
import Icon from "./Icon";

/** `children` is what to do next, such as a button. */
const EmptyState = ({ icon = "file-tray-outline", text, children }) => (
  <View style={styles.empty}>
    <Icon name={icon} size={56} color={colors.inkPale} />
    <AppText color={colors.inkMuted} style={styles.text}>
      {text}
    </AppText>
    {children}
  </View>
);

const styles = StyleSheet.create({
  empty: {
    alignItems: "center",
    gap: space.m,
    paddingHorizontal: space.xl,
    paddingVertical: 48,
  },
  text: { textAlign: "center" },
});

export default EmptyState;
