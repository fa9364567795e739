import { useRoute } from "@react-navigation/native";
import { Pressable, StyleSheet } from "react-native";
import { TARGET, pressedStyle, space, tones } from "../../constant/theme";
import { openScreen } from "../../navigation/navigationRef";
import { useUnsent } from "../../services/draftStore";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import { DRAFT_STATES, draftsText } from "./wording";

/** On every screen while anything that the user wrote has not reached the record. */
const UnsentBanner = () => {
  const drafts = useUnsent();
  const route = useRoute();
  if (drafts.length === 0 || route.name === "Unsent") return null;
  const refused = drafts.filter(({ state }) => state === "refused").length;
  const { tone, icon } = DRAFT_STATES[refused ? "refused" : "waiting"];
  const { ink, fill } = tones[tone];
  return (
    <Pressable
      role="button"
      onPress={() => openScreen("Unsent")}
      style={({ pressed }) => [
        styles.strip,
        { backgroundColor: fill },
        pressed && pressedStyle,
      ]}
    >
      <Icon name={icon} color={ink} />
      <AppText variant="label" color={ink} style={styles.words}>
        {draftsText(drafts.length) + (refused ? `, ${refused} refused` : "")}
      </AppText>
      <Icon name="chevron-forward" color={ink} />
    </Pressable>
  );
};

const styles = StyleSheet.create({
  strip: {
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.s,
    paddingHorizontal: space.l,
  },
  words: { flex: 1 },
});

export default UnsentBanner;
