import { StyleSheet, View } from "react-native";
import { CAP_PAINT } from "../../constant/capColours";
import { colors } from "../../constant/theme";

/** A tube with its cap. Always beside its name, since colour alone is not enough. */
const TubeIcon = ({ type, height = 44 }) => {
  const width = Math.max(10, Math.round(height * 0.36));
  const shape = {
    width,
    height,
    borderBottomLeftRadius: width,
    borderBottomRightRadius: width,
  };
  const cap = {
    height: height * 0.4,
    backgroundColor: CAP_PAINT[type.capColour],
  };
  return (
    <View style={[styles.tube, shape]}>
      <View style={cap} />
    </View>
  );
};

const styles = StyleSheet.create({
  tube: {
    borderWidth: 1,
    borderColor: colors.inputBorder,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.surface,
    overflow: "hidden",
  },
});

export default TubeIcon;
