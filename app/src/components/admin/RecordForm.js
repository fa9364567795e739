import { useState } from "react";
import { FormProvider } from "react-hook-form";
import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import { recordQuery } from "../../services/recordService";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Screen from "../common/Screen";
import ClashNotice from "./ClashNotice";
import DiscardGuard from "../common/DiscardGuard";
import RecordActions from "./RecordActions";
import useRecordForm from "./useRecordForm";

// These keys steer the form. The rest of a field's description is its input's props.
const STEERING = ["when", "toValue", "toInput", "propsFor"];

const inputProps = (field, values, saved) => ({
  ...Object.fromEntries(
    Object.entries(field).filter(([key]) => !STEERING.includes(key)),
  ),
  ...field.propsFor?.(values, saved),
});

const RecordForm = ({ description, title, ...source }) => {
  const { form, values, saved, shown, edited, marked, clashes, rebase } =
    useRecordForm(description, source);
  const patient = useRead(recordQuery("patients", values.patientId));
  const [answered, setAnswered] = useState(null);
  const error = form.error === answered ? null : form.error;
  const reload = useWrite(() => description.queryOf(saved.id).queryFn(), {
    onDone: (latest) => {
      rebase(latest);
      setAnswered(error);
    },
  });

  const labels = marked.map(({ label }) => label).join(", ");
  const footer =
    error?.check === "stale" ? (
      <>
        <ErrorNotice error={reload.error ?? error} />
        <Button
          title="Reload and keep my changes"
          onPress={() => reload.run()}
        />
      </>
    ) : (
      <>
        <ClashNotice fields={clashes} record={saved} />
        <ErrorNotice
          error={labels ? { message: `Not saved. Check: ${labels}.` } : error}
        />
        <Button
          title={(!saved && description.createAction) || "Save"}
          icon="checkmark"
          disabled={Boolean(saved) && !edited}
          onPress={form.submit}
        />
      </>
    );

  return (
    <Screen
      title={title}
      patient={description.isPatient ? saved : patient.data}
      footer={footer}
    >
      {saved && (
        <RecordActions
          description={description}
          record={saved}
          onChanged={rebase}
        />
      )}
      <FormProvider {...form}>
        {shown.map((field) => (
          <FormField
            key={field.name}
            control={form.control}
            {...inputProps(field, values, saved)}
          />
        ))}
      </FormProvider>
      <DiscardGuard when={edited} />
    </Screen>
  );
};

export default RecordForm;
