import { patientListForm } from "@bedside/rules/forms/chart";
import useSchemaForm from "../../hooks/useSchemaForm";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Sheet from "../common/Sheet";

const ListNameSheet = ({ title, name, send, onClose, onDone = onClose }) => {
  const form = useSchemaForm({
    schema: patientListForm,
    defaultValues: { name },
    send,
    onDone,
  });
  return (
    <Sheet title={title} onClose={onClose}>
      <FormField
        control={form.control}
        name="name"
        label="List name"
        required
      />
      <ErrorNotice error={form.error} />
      <Button title="Save" onPress={form.submit} />
    </Sheet>
  );
};

export default ListNameSheet;
