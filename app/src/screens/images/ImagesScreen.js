import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import ImageCard from "../../components/images/ImageCard";
import useMe from "../../hooks/useMe";
import usePatient from "../../hooks/usePatient";
import useRead from "../../hooks/useRead";
import { imagesQuery } from "../../services/imageService";

const ImagesScreen = ({ navigation, route }) => {
  const { patientId } = route.params;
  const { user } = useMe();
  const patient = usePatient(patientId);
  const query = useRead(imagesQuery(patientId));
  return (
    <Screen
      title="Images"
      patient={patient}
      query={query}
      scroll={false}
      footer={
        user.role === "clinician" && (
          <Button
            title="New image"
            icon="camera"
            onPress={() => navigation.push("Capture", { patientId })}
          />
        )
      }
    >
      {(images) => (
        <ItemList
          items={images}
          empty={
            <EmptyState
              icon="images-outline"
              text="No images. Photos go to the chart, and never stay on this phone."
            />
          }
          renderItem={(image) => (
            <ImageCard
              image={image}
              onPress={() => navigation.push("Image", { patientId, image })}
            />
          )}
        />
      )}
    </Screen>
  );
};

export default ImagesScreen;
