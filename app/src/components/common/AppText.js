import { createContext, useContext } from "react";
import { Text } from "react-native";
import { PINNED_TEXT_SCALE, textStyles, tones } from "../../constant/theme";

// A phone does so anyway. A browser would let a long name run off the screen.
const BREAKS_LONG_WORDS = { minWidth: 0 };

const TextScaleLimit = createContext(undefined);

/** Wraps what does not scroll away, so that large text cannot make it fill the screen. */
export const PinnedText = ({ children, pinned = true }) => (
  <TextScaleLimit value={pinned ? PINNED_TEXT_SCALE : undefined}>
    {children}
  </TextScaleLimit>
);

const AppText = ({ variant = "body", tone, color, style, ...props }) => (
  <Text
    maxFontSizeMultiplier={useContext(TextScaleLimit)}
    style={[
      BREAKS_LONG_WORDS,
      textStyles[variant],
      (tone || color) && { color: color ?? tones[tone].ink },
      style,
    ]}
    {...props}
  />
);

export default AppText;
