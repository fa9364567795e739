import useAnnouncement from "../../hooks/useAnnouncement";
import Notice from "./Notice";

const ErrorNotice = ({ error }) => {
  useAnnouncement(error?.message);
  return error ? <Notice tone="danger" text={error.message} /> : null;
};

export default ErrorNotice;
