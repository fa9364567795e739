import { effectForm } from "@bedside/rules/forms/dose";
import useSchemaForm from "../../hooks/useSchemaForm";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Sheet from "../common/Sheet";

const EFFECTS = ["Effective", "Partly effective", "Not effective"];

const EffectSheet = ({ send, onDone, onClose, children }) => {
  const { control, error, submit } = useSchemaForm({
    schema: effectForm,
    send,
    onDone,
  });
  return (
    <Sheet
      title="Effect of this dose"
      onClose={onClose}
      footer={<Button title="Save effect" onPress={submit} />}
    >
      {children}
      <FormField
        control={control}
        name="effect"
        label="Effect"
        required
        suggestions={EFFECTS}
      />
      <ErrorNotice error={error} />
    </Sheet>
  );
};

export default EffectSheet;
