import { Text } from "react-native";
import { textStyles, tones } from "../../constant/theme";

const AppText = ({ variant = "body", tone, color, style, ...props }) => (
  <Text
    style={[
      textStyles[variant],
      (tone || color) && { color: color ?? tones[tone].ink },
      style,
    ]}
    {...props}
  />
);

export default AppText;
