import { Pressable, StyleSheet } from "react-native";
import { TARGET, colors, pressedStyle } from "../../constant/theme";
import Icon from "./Icon";

const IconButton = ({ icon, label, onPress, color = colors.action }) => (
  <Pressable
    role="button"
    aria-label={label}
    onPress={() => onPress()}
    style={({ pressed }) => [styles.button, pressed && pressedStyle]}
  >
    <Icon name={icon} size={26} color={color} />
  </Pressable>
);

const styles = StyleSheet.create({
  button: {
    width: TARGET,
    height: TARGET,
    alignItems: "center",
    justifyContent: "center",
  },
});

export default IconButton;
