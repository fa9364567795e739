import Notice from "../common/Notice";

const QueuedNotice = () => (
  <Notice
    tone="warning"
    icon="cloud-offline"
    text="Not sent yet. It is kept on this phone, and is sent when the connection returns."
  />
);

export default QueuedNotice;
