import { Image, StyleSheet } from "react-native";
import { colors, radius } from "../../constant/theme";
import { jpegSource } from "../../utils/base64";

/** A photo from memory, whole and uncropped. */
const Photo = ({ base64, label, style }) => (
  <Image
    accessible
    accessibilityLabel={label}
    source={jpegSource(base64)}
    resizeMode="contain"
    style={[styles.photo, style]}
  />
);

const styles = StyleSheet.create({
  photo: {
    width: "100%",
    aspectRatio: 1,
    borderRadius: radius.control,
    backgroundColor: colors.viewfinder,
  },
});

export default Photo;
