import { CONNECTION_NEEDED } from "../../services/connection";
import Notice from "../common/Notice";

const OfflineNotice = () => (
  <Notice strip tone="danger" icon="cloud-offline" text={CONNECTION_NEEDED} />
);

export default OfflineNotice;
