import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";

const ImageCaption = ({ image }) => {
  const { timeText } = useWardClock();
  return (
    <>
      <AppText variant="strong">{image.caption || "No caption"}</AppText>
      <AppText variant="secondary">
        {timeText(image.takenAt)} · {image.takenByName}
      </AppText>
    </>
  );
};

export default ImageCaption;
