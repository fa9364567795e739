import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { colors, radius, space } from "../../constant/theme";
import useAnnouncement from "../../hooks/useAnnouncement";
import { buzzRefused } from "../../services/feedback";
import AppText from "./AppText";
import Icon from "./Icon";

/** The red block of a failed check. It is felt and spoken as well as seen. */
const RefusalPanel = ({ message, advice, icon = "close-circle" }) => {
  useAnnouncement([message, advice].filter(Boolean).join(" "));
  useEffect(() => {
    buzzRefused();
  }, [message]);
  return (
    <View role="alert" style={styles.panel}>
      <Icon name={icon} size={64} color={colors.onAction} />
      <AppText variant="headline" style={styles.words}>
        {message}
      </AppText>
      {advice ? <AppText style={styles.words}>{advice}</AppText> : null}
    </View>
  );
};

const styles = StyleSheet.create({
  panel: {
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.xl,
    borderRadius: radius.card,
    backgroundColor: colors.danger,
  },
  words: { color: colors.onAction, textAlign: "center" },
});

export default RefusalPanel;
