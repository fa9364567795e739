import { useRef, useState } from "react";
import { captionForm } from "@bedside/rules/forms/chart";
import DiscardGuard from "../../components/common/DiscardGuard";
import Button from "../../components/common/Button";
import ErrorNotice from "../../components/common/ErrorNotice";
import FormField from "../../components/common/FormField";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import Photo from "../../components/images/Photo";
import PhotoCamera from "../../components/images/PhotoCamera";
import useLeaveWhen from "../../hooks/useLeaveWhen";
import usePatient from "../../hooks/usePatient";
import useSchemaForm from "../../hooks/useSchemaForm";
import { uploadPhoto } from "../../services/imageService";
import { takePhoto } from "../../services/photoCapture";

const HALF = { flex: 1 };

const CaptureScreen = ({ route }) => {
  const { patientId } = route.params;
  const patient = usePatient(patientId);
  const camera = useRef(null);
  const [photo, setPhoto] = useState(null);
  const [cameraError, setCameraError] = useState(null);
  const [sent, setSent] = useState(null);
  const [uploaded, setUploaded] = useState(false);
  const form = useSchemaForm({
    schema: captionForm,
    send: ({ caption }) => uploadPhoto(patientId, photo, caption),
    onDone: () => setUploaded(true),
  });
  useLeaveWhen(uploaded);

  const take = async () => {
    setCameraError(null);
    try {
      setPhoto(await takePhoto(camera.current));
    } catch {
      setCameraError(
        new Error(
          "No photo was taken. Wait for the camera's picture, then try again.",
        ),
      );
    }
  };
  const upload = async () => {
    setSent({ photo, busy: true });
    await form.submit();
    setSent({ photo });
  };

  const footer = photo ? (
    <>
      <ErrorNotice error={sent?.photo === photo ? form.error : null} />
      <Row>
        <Button
          title="Retake"
          variant="outline"
          style={HALF}
          disabled={sent?.busy}
          onPress={() => setPhoto(null)}
        />
        <Button
          title="Upload"
          icon="cloud-upload"
          style={HALF}
          onPress={upload}
        />
      </Row>
    </>
  ) : (
    <>
      <ErrorNotice error={cameraError} />
      <Button title="Take photo" icon="camera" onPress={take} />
    </>
  );

  return (
    <Screen
      title={photo ? "Preview" : "New image"}
      patient={patient}
      scroll={Boolean(photo)}
      footer={footer}
    >
      <DiscardGuard when={Boolean(photo) && !uploaded} />
      {photo ? (
        <>
          <Photo base64={photo.base64} label="Preview of the photo" />
          <FormField
            control={form.control}
            name="caption"
            label="Caption"
            placeholder="Site and what it shows"
          />
        </>
      ) : (
        <PhotoCamera ref={camera} />
      )}
    </Screen>
  );
};

export default CaptureScreen;
