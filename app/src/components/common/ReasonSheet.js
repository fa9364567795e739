import { reasonForm } from "@bedside/rules/forms/fields";
import useSchemaForm from "../../hooks/useSchemaForm";
import Button from "./Button";
import ErrorNotice from "./ErrorNotice";
import FormField from "./FormField";
import Sheet from "./Sheet";

/** Asks why, then calls `send({reason})`. `suggestions` are reasons that take one tap. */
const ReasonSheet = ({
  title,
  action = title,
  suggestions,
  send,
  onDone,
  onClose,
  children,
}) => {
  const form = useSchemaForm({
    schema: reasonForm,
    send,
    onDone: onDone ?? onClose,
  });
  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button title={action} onPress={form.submit} />
        </>
      }
    >
      {children}
      <FormField
        control={form.control}
        name="reason"
        label="Reason"
        required
        suggestions={suggestions}
      />
    </Sheet>
  );
};

export default ReasonSheet;
