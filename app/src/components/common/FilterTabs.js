import { Pressable, ScrollView, StyleSheet } from "react-native";
import { TARGET, colors, pressedStyle, space } from "../../constant/theme";
import AppText from "./AppText";

/** `options` are `{value, label}`. */
const FilterTabs = ({ options, value, onChange }) => (
  <ScrollView
    horizontal
    role="tablist"
    showsHorizontalScrollIndicator={false}
    style={styles.bar}
    contentContainerStyle={styles.tabs}
  >
    {options.map((option) => {
      const selected = option.value === value;
      return (
        <Pressable
          key={String(option.value)}
          role="tab"
          aria-selected={selected}
          onPress={() => onChange(option.value)}
          style={({ pressed }) => [
            styles.tab,
            selected && styles.selected,
            pressed && pressedStyle,
          ]}
        >
          <AppText
            variant={selected ? "strong" : "body"}
            color={selected ? colors.action : colors.inkMuted}
          >
            {option.label}
          </AppText>
        </Pressable>
      );
    })}
  </ScrollView>
);

const styles = StyleSheet.create({
  bar: {
    flexGrow: 0,
    flexShrink: 0,
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  tabs: { flexGrow: 1 },
  tab: {
    flexGrow: 1,
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: space.l,
    borderBottomWidth: 3,
    borderBottomColor: "transparent",
  },
  selected: { borderBottomColor: colors.action },
});

export default FilterTabs;
