import { closingForm } from "@bedside/rules/forms/result";
import { resultText } from "@bedside/rules/resultFlags";
import { actOnCriticals } from "../../services/resultService";
import useSchemaForm from "../../hooks/useSchemaForm";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Sheet from "../common/Sheet";

const READ_BACK = [
  { value: true, label: "Yes" },
  { value: false, label: "No" },
];

const ACTIONS = ["New orders received", "Repeat sample sent", "No new orders"];

/** Stays mounted while shut, so that looking back at the value loses nothing that was typed. */
const CloseSheet = ({ results, open, onClose }) => {
  const [first, ...others] = results;
  const { control, submit, error } = useSchemaForm({
    schema: closingForm,
    toInput: (values) => ({
      ...values,
      withIds: (values.withIds ?? []).filter((id) =>
        others.some((other) => other.id === id),
      ),
    }),
    defaultValues: { withIds: others.map(({ id }) => id) },
    send: ({ withIds, ...closing }) =>
      actOnCriticals("close", [first.id, ...withIds], closing),
    onDone: onClose,
  });
  if (!open) return null;
  return (
    <Sheet
      title={`Close ${resultText(first)}`}
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button title="Record and close" icon="checkmark" onPress={submit} />
        </>
      }
    >
      <AppText variant="secondary">
        {first.patient.name} · Bed {first.patient.bed}
      </AppText>
      {others.length > 0 && (
        <FormField
          control={control}
          name="withIds"
          type="chips"
          multiple
          label="Also close"
          options={others.map((other) => ({
            value: other.id,
            label: resultText(other),
          }))}
        />
      )}
      <FormField
        control={control}
        name="notified"
        label="Who was told"
        hint="Name and role"
        required
      />
      <FormField
        control={control}
        name="readBack"
        type="chips"
        label="Did they read the value back?"
        options={READ_BACK}
        required
      />
      <FormField
        control={control}
        name="action"
        type="multiline"
        label="Action taken"
        suggestions={ACTIONS}
        required
      />
    </Sheet>
  );
};

export default CloseSheet;
