import { useState } from "react";
import { editFailures } from "@bedside/rules/entryEdits";
import { answersFor, readEntryValues } from "@bedside/rules/entryValues";
import DiscardGuard from "../../components/common/DiscardGuard";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import ErrorNotice from "../../components/common/ErrorNotice";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import EntryFields from "../../components/documentation/EntryFields";
import QueuedNotice from "../../components/documentation/QueuedNotice";
import useLeaveWhen from "../../hooks/useLeaveWhen";
import useMe from "../../hooks/useMe";
import usePatient from "../../hooks/usePatient";
import useTemplateForm from "../../hooks/useTemplateForm";
import useUnfinishedDraft from "../../hooks/useUnfinishedDraft";
import useWardClock from "../../hooks/useWardClock";
import useWrite from "../../hooks/useWrite";
import { entryRequest, submitEntry } from "../../services/documentationService";

/** Documents from a `template`, or edits an `entry` on the form that it was written with. */
const DocumentScreen = ({ navigation, route }) => {
  const { patientId, entry, draft } = route.params;
  const patient = usePatient(patientId);
  const { template, followIfStale } = useTemplateForm(
    route.params.template,
    Boolean(draft),
  );
  const { user } = useMe();
  const { now } = useWardClock();
  const [closed] = entry ? editFailures(entry, user.id, now) : [];
  const { fields } = entry ?? template;
  const [changes, setChanges] = useState({});
  const [tried, setTried] = useState(false);
  const [outcome, setOutcome] = useState(null);
  const typed = answersFor(fields, {
    ...(draft?.body ?? entry)?.values,
    ...changes,
  });
  const { values, failure } = readEntryValues(fields, typed);
  const subject = { patientId, template, entry };
  const unsaved = !outcome && Object.keys(changes).length > 0;

  const save = useWrite(
    async () => {
      setTried(true);
      if (failure) throw new Error(failure.message);
      return submitEntry({ ...subject, values }, draft).catch(followIfStale);
    },
    { onDone: setOutcome },
  );
  // A form that came from a draft, or is being sent, is in the queue already.
  useUnfinishedDraft(
    unsaved && !draft && !save.busy
      ? entryRequest({ ...subject, values: typed })
      : null,
  );
  useLeaveWhen(Boolean(outcome?.answer));

  return (
    <Screen
      title={entry ? "Edit entry" : "Document"}
      patient={patient}
      footer={
        <>
          <ErrorNotice error={closed ?? save.error} />
          {outcome?.queued ? (
            <Button title="Done" onPress={navigation.goBack} />
          ) : (
            <Button
              title="Save"
              icon="checkmark"
              disabled={Boolean(outcome ?? closed)}
              onPress={save.run}
            />
          )}
        </>
      }
    >
      <DiscardGuard when={unsaved} />
      <AppText variant="heading">
        {entry?.templateName ?? template.name}
      </AppText>
      {outcome?.queued ? (
        <QueuedNotice />
      ) : (
        <>
          {entry && !closed && (
            <Notice text="The original stays in the history, marked as superseded." />
          )}
          <EntryFields
            fields={fields}
            values={typed}
            problems={tried ? failure?.fields : undefined}
            onChange={(change) => {
              if (save.error) save.reset();
              setChanges((earlier) => ({ ...earlier, ...change }));
            }}
          />
        </>
      )}
    </Screen>
  );
};

export default DocumentScreen;
