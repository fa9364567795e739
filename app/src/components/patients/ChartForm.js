import { useState } from "react";
import useLeaveWhen from "../../hooks/useLeaveWhen";
import usePatient from "../../hooks/usePatient";
import useSchemaForm from "../../hooks/useSchemaForm";
import DiscardGuard from "../common/DiscardGuard";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Screen from "../common/Screen";

/** A screen that adds one thing to a chart. `fields` are FormField props. */
const ChartForm = ({ title, patientId, schema, fields, send }) => {
  const patient = usePatient(patientId);
  const [saved, setSaved] = useState(false);
  const form = useSchemaForm({
    schema,
    send: (input) => send(patientId, input),
    onDone: () => setSaved(true),
  });
  useLeaveWhen(saved);
  return (
    <Screen
      title={title}
      patient={patient}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button
            title="Save"
            icon="checkmark"
            disabled={saved}
            onPress={form.submit}
          />
        </>
      }
    >
      <DiscardGuard
        when={!saved && Object.values(form.watch()).some(Boolean)}
      />
      {fields.map((field) => (
        <FormField key={field.name} control={form.control} {...field} />
      ))}
    </Screen>
  );
};

export default ChartForm;
