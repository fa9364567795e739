export const colors = {
  action: "#0071CE",
  onAction: "#FFFFFF",
  page: "#F5F5F5",
  surface: "#FFFFFF",
  selected: "#F0F7FF",
  ink: "#333333",
  inkMuted: "#666666",
  inkPale: "#BDBDBD",
  divider: "#E0E0E0",
  inputBorder: "#767676",
  danger: "#C62828",
  scrim: "rgba(0, 0, 0, 0.55)",
  viewfinder: "#111111",
  viewfinderFrame: "#4CAF50",
  viewfinderControl: "#3A3A3A",
};

/** Each meaning as ink on a pastel fill, at 4.5:1 or better. */
export const tones = {
  danger: { ink: colors.danger, fill: "#FFEBEE" },
  warning: { ink: "#9A4D00", fill: "#FFF3E0" },
  success: { ink: "#2E7D32", fill: "#E8F5E9" },
  info: { ink: "#1565C0", fill: "#E3F2FD" },
  neutral: { ink: "#555555", fill: "#EEEEEE" },
};

export const space = { xs: 4, s: 8, m: 12, l: 16, xl: 24 };

export const radius = { control: 8, card: 12, pill: 999 };

/** The smallest height of anything that is tapped, for gloved hands. */
export const TARGET = 48;

/** Text that is pinned to the screen grows only this much, to leave room for the task. */
export const PINNED_TEXT_SCALE = 1.3;

export const fonts = {
  regular: "Inter_400Regular",
  strong: "Inter_600SemiBold",
};

const style = (fontFamily, fontSize, lineHeight, color = colors.ink) => ({
  fontFamily,
  fontSize,
  lineHeight,
  color,
});

export const textStyles = {
  display: style(fonts.strong, 40, 48),
  headline: style(fonts.strong, 24, 31),
  title: style(fonts.strong, 20, 26),
  heading: style(fonts.strong, 17, 23),
  body: style(fonts.regular, 16, 22),
  strong: style(fonts.strong, 16, 22),
  secondary: style(fonts.regular, 14, 20, colors.inkMuted),
  label: style(fonts.strong, 14, 20),
  badge: style(fonts.strong, 13, 18),
};

/** Keeps a tablet's content in one readable column. */
export const column = { width: "100%", maxWidth: 720, alignSelf: "center" };

export const pressedStyle = { opacity: 0.7 };

export const inputBox = {
  minHeight: TARGET,
  flexDirection: "row",
  alignItems: "center",
  paddingHorizontal: space.m,
  borderWidth: 1,
  borderColor: colors.inputBorder,
  borderRadius: radius.control,
  backgroundColor: colors.surface,
};
