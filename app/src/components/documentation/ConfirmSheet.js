import useWrite from "../../hooks/useWrite";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import Sheet from "../common/Sheet";

/** Asks before a write that ends something. */
const ConfirmSheet = ({
  title,
  text,
  action,
  variant = "danger",
  send,
  onClose,
  onDone = onClose,
}) => {
  const write = useWrite(send, { onDone });
  return (
    <Sheet title={title} onClose={onClose}>
      <AppText>{text}</AppText>
      <ErrorNotice error={write.error} />
      <Button title={action} variant={variant} onPress={write.run} />
    </Sheet>
  );
};

export default ConfirmSheet;
