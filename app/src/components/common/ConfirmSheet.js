import useWrite from "../../hooks/useWrite";
import AppText from "./AppText";
import Button from "./Button";
import ErrorNotice from "./ErrorNotice";
import Sheet from "./Sheet";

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
