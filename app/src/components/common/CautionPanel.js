import useAnnouncement from "../../hooks/useAnnouncement";
import Notice from "./Notice";

/** The cautions that a write must accept, with a note, before it goes on. */
const CautionPanel = ({ cautions }) => {
  useAnnouncement(cautions.map(({ message }) => message).join(" "));
  return cautions.map(({ caution, message }) => (
    <Notice key={caution} tone="warning" text={message} />
  ));
};

export default CautionPanel;
