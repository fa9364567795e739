import { useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";
import Button from "../../components/common/Button";
import QueryState from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import ImageCaption from "../../components/images/ImageCaption";
import Photo from "../../components/images/Photo";
import useFile from "../../hooks/useFile";
import usePatient from "../../hooks/usePatient";
import { imagePath } from "../../services/imageService";

const ZOOM = 2.5;

const ImageScreen = ({ route }) => {
  const { patientId, image } = route.params;
  const patient = usePatient(patientId);
  const file = useFile(imagePath(image, "file"));
  const { width } = useWindowDimensions();
  const [zoomed, setZoomed] = useState(false);
  const photo = (base64) => (
    <Photo
      base64={base64}
      label={image.caption || "Photo"}
      style={[
        { aspectRatio: image.width / image.height },
        zoomed && { width: width * ZOOM },
      ]}
    />
  );
  return (
    <Screen
      title="Image"
      patient={patient}
      footer={
        file.data && (
          <Button
            title={zoomed ? "Zoom out" : "Zoom in"}
            variant="outline"
            onPress={() => setZoomed(!zoomed)}
          />
        )
      }
    >
      <ImageCaption image={image} />
      <QueryState query={file}>
        {(base64) =>
          zoomed ? (
            <ScrollView horizontal tabIndex={0}>
              {photo(base64)}
            </ScrollView>
          ) : (
            photo(base64)
          )
        }
      </QueryState>
    </Screen>
  );
};

export default ImageScreen;
