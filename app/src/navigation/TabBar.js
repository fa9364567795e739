import { Pressable, StyleSheet, View } from "react-native";
import AppText from "../components/common/AppText";
import Icon from "../components/common/Icon";
import { colors, pressedStyle, radius, space } from "../constant/theme";
import { TAB_ICONS } from "./tabs";

const useNoBadge = () => 0;

const Tab = ({ name, selected, useBadge = useNoBadge, onPress }) => {
  const count = useBadge();
  const ink = selected ? colors.action : colors.inkMuted;
  return (
    <Pressable
      role="tab"
      aria-selected={selected}
      aria-label={count ? `${name}, ${count} unread` : name}
      onPress={onPress}
      style={({ pressed }) => [styles.tab, pressed && pressedStyle]}
    >
      <AppText
        color={ink}
        maxFontSizeMultiplier={1.2}
        numberOfLines={1}
        style={styles.label}
      >
        {name}
      </AppText>
      <View>
        <Icon
          name={`${TAB_ICONS[name]}${selected ? "" : "-outline"}`}
          size={24}
          color={ink}
        />
        {count > 0 && (
          <AppText
            variant="badge"
            maxFontSizeMultiplier={1.2}
            style={styles.count}
          >
            {count > 99 ? "99+" : count}
          </AppText>
        )}
      </View>
    </Pressable>
  );
};

/** Tabs as wide as their words, so that all six fit a small phone. */
const TabBar = ({ state, descriptors, navigation, insets }) => (
  <View role="tablist" style={[styles.bar, { paddingBottom: insets.bottom }]}>
    {state.routes.map(({ key, name }, index) => (
      <Tab
        key={key}
        name={name}
        selected={index === state.index}
        useBadge={descriptors[key].options.useBadge}
        onPress={() => navigation.navigate(name)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  bar: {
    flexDirection: "row",
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  tab: {
    flexGrow: 1,
    flexShrink: 1,
    // The name is read before the count, and drawn under it.
    flexDirection: "column-reverse",
    minWidth: 48,
    minHeight: 58,
    alignItems: "center",
    justifyContent: "center",
    gap: 2,
  },
  label: { fontSize: 12, lineHeight: 16 },
  count: {
    position: "absolute",
    top: -space.xs,
    left: 14,
    minWidth: 18,
    paddingHorizontal: space.xs,
    overflow: "hidden",
    borderRadius: radius.card,
    textAlign: "center",
    color: colors.onAction,
    backgroundColor: colors.danger,
  },
});

export default TabBar;
