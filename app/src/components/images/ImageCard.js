import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import useFile from "../../hooks/useFile";
import { imagePath } from "../../services/imageService";
import Card from "../common/Card";
import Icon from "../common/Icon";
import Row from "../common/Row";
import ImageCaption from "./ImageCaption";
import Photo from "./Photo";

const ImageCard = ({ image, onPress }) => {
  const { data, isError } = useFile(imagePath(image, "thumbnail"));
  return (
    <Card onPress={onPress}>
      <Row gap={space.m}>
        <View style={styles.thumbnail}>
          {data ? (
            // Keyed, so that a recycled row never shows the last row's picture.
            <Photo key={image.id} base64={data} label="Thumbnail" />
          ) : (
            <Icon
              name={isError ? "cloud-offline-outline" : "image-outline"}
              size={40}
              color={colors.inkPale}
            />
          )}
        </View>
        <View style={styles.words}>
          <ImageCaption image={image} />
        </View>
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  thumbnail: {
    width: 88,
    height: 88,
    alignItems: "center",
    justifyContent: "center",
  },
  words: { flex: 1 },
});

export default ImageCard;
