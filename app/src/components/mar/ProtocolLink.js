import { openScreen } from "../../navigation/navigationRef";
import Button from "../common/Button";

const ProtocolLink = ({ medication: { name, protocolId }, onOpen }) =>
  protocolId && (
    <Button
      title="Protocol"
      label={`Protocol for ${name}`}
      icon="document-text"
      variant="plain"
      onPress={() => {
        onOpen?.();
        openScreen("Protocol", { protocolId });
      }}
    />
  );

export default ProtocolLink;
