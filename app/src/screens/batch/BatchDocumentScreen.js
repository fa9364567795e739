import { useReducer, useState } from "react";
import { readEntryValues } from "@bedside/rules/entryValues";
import DiscardGuard from "../../components/common/DiscardGuard";
import BatchFill from "../../components/batch/BatchFill";
import BatchOutcome from "../../components/batch/BatchOutcome";
import {
  answersOf,
  batchReducer,
  startBatch,
} from "../../components/batch/batchState";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import ErrorNotice from "../../components/common/ErrorNotice";
import Screen from "../../components/common/Screen";
import QueuedNotice from "../../components/documentation/QueuedNotice";
import useTemplateForm from "../../hooks/useTemplateForm";
import useUnfinishedDraft from "../../hooks/useUnfinishedDraft";
import useWrite from "../../hooks/useWrite";
import { batchRequest, submitBatch } from "../../services/documentationService";
import { patientCount } from "../../utils/patientCount";

const BatchDocumentScreen = ({ navigation, route }) => {
  const [state, dispatch] = useReducer(batchReducer, route.params, startBatch);
  const { step, shared, rows, saved, draft } = state;
  const { template, followIfStale } = useTemplateForm(
    route.params.template,
    Boolean(draft),
  );
  const [tried, setTried] = useState(false);
  const filling = step === "fill";
  const unsaved = step !== "queued" && rows.length > 0;

  const typedFor = (row) => answersOf(template.fields, shared, row);
  const valuesFor = (row) => {
    const { values, failure } = readEntryValues(template.fields, typedFor(row));
    if (failure) throw new Error(`${row.patient.name} · ${failure.message}`);
    return values;
  };
  const batchOf = (valuesOf) => ({
    template,
    patients: rows.map(({ patient }) => patient),
    entries: rows.map((row) => ({
      patientId: row.patient.id,
      values: valuesOf(row),
      start: row.start,
    })),
  });
  const save = useWrite(
    async () => {
      setTried(true);
      return submitBatch(batchOf(valuesFor), draft).catch(followIfStale);
    },
    {
      onDone: ({ answer }) =>
        dispatch(
          answer
            ? { type: "answered", items: answer.items }
            : { type: "queued" },
        ),
    },
  );
  useUnfinishedDraft(
    state.touched && unsaved && !draft && !save.busy
      ? batchRequest(batchOf(typedFor))
      : null,
  );
  const edit = (action) => {
    // What was sent is what the answer is about.
    if (save.busy) return;
    save.reset();
    dispatch(action);
  };

  return (
    <Screen
      title="Batch document"
      footer={
        <>
          <ErrorNotice error={save.error} />
          {filling && (
            <Button
              title={`Save for ${patientCount(rows)}`}
              icon="checkmark"
              onPress={save.run}
            />
          )}
          {!filling && unsaved && (
            <Button
              title="Fix and try again"
              onPress={() => dispatch({ type: "retry" })}
            />
          )}
          {!filling && (
            <Button
              title="Done"
              variant={unsaved ? "outline" : "solid"}
              onPress={navigation.goBack}
            />
          )}
        </>
      }
    >
      <DiscardGuard when={state.touched && unsaved} />
      <AppText variant="title">{template.name}</AppText>
      {filling && (
        <BatchFill
          {...{ template, state }}
          showProblems={tried}
          dispatch={edit}
        />
      )}
      {step === "outcome" && <BatchOutcome saved={saved} refused={rows} />}
      {step === "queued" && <QueuedNotice />}
    </Screen>
  );
};

export default BatchDocumentScreen;
