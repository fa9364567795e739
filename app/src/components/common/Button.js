import { useRef, useState } from "react";
import { ActivityIndicator, Pressable, StyleSheet } from "react-native";
import {
  TARGET,
  colors,
  pressedStyle,
  radius,
  space,
  tones,
} from "../../constant/theme";
import AppText from "./AppText";
import Icon from "./Icon";

const look = (ink, backgroundColor, borderColor = backgroundColor) => ({
  ink,
  box: { backgroundColor, borderColor },
});

const LOOKS = {
  solid: look(colors.onAction, colors.action),
  outline: look(colors.action, colors.surface, colors.action),
  danger: look(colors.danger, colors.surface, colors.danger),
  plain: look(tones.info.ink, "transparent"),
  onBlue: look(colors.action, colors.surface),
  onBlack: look(colors.onAction, colors.viewfinderControl),
  disabled: look(tones.neutral.ink, colors.divider),
};

/** While `onPress`'s promise is pending the button spins, and cannot be pressed again. */
const Button = ({
  title,
  icon,
  onPress,
  variant = "solid",
  disabled,
  label,
  style,
}) => {
  const pending = useRef(false);
  const [busy, setBusy] = useState(false);
  const { ink, box } = LOOKS[disabled ? "disabled" : variant];

  const press = async () => {
    if (pending.current) return;
    const work = onPress();
    if (!work?.then) return;
    pending.current = true;
    setBusy(true);
    await work.finally(() => {
      pending.current = false;
      setBusy(false);
    });
  };

  return (
    <Pressable
      role="button"
      aria-label={label ?? title}
      aria-busy={busy}
      disabled={disabled}
      onPress={press}
      style={({ pressed }) => [
        styles.button,
        box,
        pressed && pressedStyle,
        style,
      ]}
    >
      {busy && <ActivityIndicator color={ink} aria-hidden />}
      {!busy && icon && <Icon name={icon} color={ink} />}
      {title && (
        <AppText variant="strong" color={ink} style={styles.title}>
          {title}
        </AppText>
      )}
    </Pressable>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: TARGET,
    minWidth: TARGET,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.s,
    paddingHorizontal: space.m,
    paddingVertical: space.s,
    borderWidth: 1,
    borderRadius: radius.control,
  },
  title: { flexShrink: 1, textAlign: "center" },
});

export default Button;
