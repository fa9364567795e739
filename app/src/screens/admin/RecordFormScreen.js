import { useEffect, useState } from "react";
import RecordCard from "../../components/admin/RecordCard";
import RecordForm from "../../components/admin/RecordForm";
import Button from "../../components/common/Button";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import useRead from "../../hooks/useRead";

/** Edits the record with the `id`, or creates one that starts from the `draft`. */
const RecordFormScreen = ({ description, navigation, route }) => {
  const { id, title: askedTitle } = route.params ?? {};
  const { noun, blank, queryOf, single } = description;
  const editing = Boolean(id || single);
  const query = useRead(queryOf(id));
  const startDraft = (fields) => ({ ...blank?.(), ...fields });
  const [draft, setDraft] = useState(() => startDraft(route.params?.draft));
  const [outcome, setOutcome] = useState(null);

  const followUp = outcome && description.followUp?.(outcome);
  const finished = outcome && editing && !followUp;
  // In an effect, so that the form and its question about unsaved text have gone first.
  useEffect(() => {
    if (finished && navigation.isFocused()) navigation.goBack();
  }, [finished, navigation]);

  const title = askedTitle ?? `${editing ? "Edit" : "New"} ${noun}`;
  if (editing && !query.data) return <Screen title={title} query={query} />;
  if (!outcome) {
    return (
      <RecordForm
        {...{ description, title, draft }}
        opened={query.data}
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
