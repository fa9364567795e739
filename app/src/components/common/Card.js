import { Pressable, StyleSheet, View } from "react-native";
import {
  colors,
  pressedStyle,
  radius,
  space,
  tones,
} from "../../constant/theme";

/** `tone` colours the left edge. A card with `onPress` must not hold other controls. */
const Card = ({ children, tone, selected, onPress, label, style }) => {
  const look = [
    styles.card,
    tone && {
      borderLeftWidth: 4,
      paddingLeft: space.m,
      borderLeftColor: tones[tone].ink,
    },
    selected && styles.selected,
    style,
  ];
  if (!onPress) return <View style={look}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      style={({ pressed }) => [look, pressed && pressedStyle]}
    >
      {children}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  card: {
    gap: space.xs,
    padding: space.l,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    boxShadow: "0 1px 2px rgba(0, 0, 0, 0.12)",
  },
  selected: {
    backgroundColor: colors.selected,
    boxShadow: `0 0 0 2px ${colors.action}`,
  },
});

export default Card;
