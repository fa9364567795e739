import { useState } from "react";
import { escalationForm } from "@bedside/rules/forms/result";
import DiscardGuard from "../../components/common/DiscardGuard";
import RecordField from "../../components/admin/RecordField";
import Button from "../../components/common/Button";
import ErrorNotice from "../../components/common/ErrorNotice";
import FormField from "../../components/common/FormField";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import useRead from "../../hooks/useRead";
import useSchemaForm from "../../hooks/useSchemaForm";
import { escalationQuery, saveEscalation } from "../../services/alertService";
import users from "../admin/records/users";

const TITLE = "Escalation";

const TIMES = [
  ["remindSeconds", "Until taken, sound again every", "seconds"],
  ["reachSeconds", "If no phone answers, go up a level after", "seconds"],
  ["contactsMinutes", "Alert the unit's contacts after", "minutes"],
  ["fallbackMinutes", "Alert the fallback contacts after", "minutes"],
  ["closeMinutes", "If taken but not closed, escalate after", "minutes"],
];

const EscalationEditor = ({ settings }) => {
  const [saved, setSaved] = useState(false);
  const { control, submit, error, formState } = useSchemaForm({
    schema: escalationForm,
    defaultValues: settings,
    send: saveEscalation,
    onDone: () => setSaved(true),
  });
  return (
    <Screen
      title={TITLE}
      footer={
        <>
          <ErrorNotice error={error} />
          {saved && !formState.isDirty && (
            <Notice tone="success" text="Saved" />
          )}
          <Button title="Save" onPress={submit} />
        </>
      }
    >
      {TIMES.map(([name, label, suffix]) => (
        <FormField
          key={name}
          type="number"
          {...{ control, name, label, suffix }}
        />
      ))}
      <FormField
        control={control}
        name="fallbackUserIds"
        type={RecordField}
        of={users}
        multiple
        label="Fallback contacts"
        hint="With none, every admin is alerted. A unit's own contacts are set on the unit."
      />
      <DiscardGuard when={formState.isDirty} />
    </Screen>
  );
};

const EscalationScreen = () => {
  const query = useRead(escalationQuery);
  return query.data ? (
    <EscalationEditor settings={query.data} />
  ) : (
    <Screen title={TITLE} query={query} />
  );
};

export default EscalationScreen;
