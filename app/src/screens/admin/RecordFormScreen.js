import { useState } from "react";
import RecordCard from "../../components/admin/RecordCard";
import RecordForm from "../../components/admin/RecordForm";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import useLeaveWhen from "../../hooks/useLeaveWhen";
import useRead from "../../hooks/useRead";

/** Edits the record with the `id`, or creates one that starts from the `draft`. */
const RecordFormScreen = ({ description, navigation, route }) => {
  const { id, title: askedTitle } = route.params ?? {};
  const { noun, blank, queryOf, single } = description;
  const editing = Boolean(id || single);
  // Read once, and never from the cache. The form then outlives whatever happens to the query.
  const [opened, setOpened] = useState();
  const query = useRead(queryOf(id), {
    queryKey: ["editing", route.key],
    enabled: editing && !opened,
    gcTime: 0,
  });
  if (!opened && query.data) setOpened(query.data);
  const startDraft = (fields) => ({ ...blank?.(), ...fields });
  const [draft, setDraft] = useState(() => startDraft(route.params?.draft));
  const [outcome, setOutcome] = useState(null);

  const followUp = outcome && description.followUp?.(outcome);
  useLeaveWhen(outcome && editing && !followUp);

  const title = askedTitle ?? `${editing ? "Edit" : "New"} ${noun}`;
  if (editing && !opened) return <Screen title={title} query={query} />;
  if (!outcome) {
    return (
      <RecordForm
        {...{ description, title, draft }}
        opened={opened}
        onSaved={setOutcome}
      />
    );
  }

  const addAnother = () => {
    setDraft(startDraft({ patientId: outcome.record.patientId }));
    setOutcome(null);
  };
  return (
    <Screen
      title={title}
      footer={
        <>
          <Button title="Done" onPress={navigation.goBack} />
          {!editing && !askedTitle && (
            <Button
              title="Add another"
              variant="outline"
              onPress={addAnother}
            />
          )}
        </>
      }
    >
      <Notice tone="success" text="Saved." />
      <RecordCard description={description} record={outcome.record} />
      {followUp}
    </Screen>
  );
};

export default RecordFormScreen;
