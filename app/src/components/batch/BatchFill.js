import { useState } from "react";
import { answersFor, readEntryValues } from "@bedside/rules/entryValues";
import useActiveTemplate from "../../hooks/useActiveTemplate";
import AppText from "../common/AppText";
import Button from "../common/Button";
import CheckField from "../common/CheckField";
import IconButton from "../common/IconButton";
import Section from "../common/Section";
import Sheet from "../common/Sheet";
import EntryFields from "../documentation/EntryFields";
import EntryValues from "../documentation/EntryValues";
import BatchPatient from "./BatchPatient";
import { answersOf } from "./batchState";

/** The shared values, and under them what each patient will get. */
const BatchFill = ({
  template,
  state: { shared, rows },
  showProblems,
  dispatch,
}) => {
  const { fields } = template;
  const isActiveFor = useActiveTemplate(template);
  const [adjustingId, setAdjustingId] = useState(null);
  const adjusting = rows.find(({ patient }) => patient.id === adjustingId);
  const failureOf = (answers) =>
    showProblems ? readEntryValues(fields, answers).failure : undefined;
  // A shared value may stay empty where every patient has their own.
  const sharedProblems = Object.entries(
    failureOf(answersFor(fields, shared))?.fields ?? {},
  ).filter(([key]) => rows.some(({ own }) => !Object.hasOwn(own, key)));
  const closeWith = (action) => () => {
    if (action) dispatch({ type: action, patientId: adjustingId });
    setAdjustingId(null);
  };

  const card = (row) => {
    const { patient, refusal } = row;
    const answers = answersOf(fields, shared, row);
    const problem = failureOf(answers)?.message;
    return (
      <BatchPatient
        key={patient.id}
        patient={patient}
        tone={problem ? "danger" : undefined}
        action={
          <IconButton
            icon="create-outline"
            label={`Adjust for ${patient.name}`}
            onPress={() => setAdjustingId(patient.id)}
          />
        }
      >
        <EntryValues fields={fields} values={answers} />
        {problem && (
          <AppText variant="label" tone="danger">
            {problem}
          </AppText>
        )}
        {(!isActiveFor(patient) || refusal?.check === "not-active") && (
          <CheckField
            label={`Start it for ${patient.name}`}
            hint="An entry is saved only where the intervention is active."
            value={row.start}
            onChange={(start) =>
              dispatch({ type: "start", patientId: patient.id, start })
            }
          />
        )}
      </BatchPatient>
    );
  };

  return (
    <>
      <EntryFields
        fields={fields}
        values={shared}
        problems={Object.fromEntries(sharedProblems)}
        onChange={(values) => dispatch({ type: "share", values })}
      />
      <Section title="Each patient">{rows.map(card)}</Section>
      {adjusting && (
        <Sheet
          title={`${adjusting.patient.name} · ${adjusting.patient.bed}`}
          onClose={closeWith()}
          footer={<Button title="Done" onPress={closeWith()} />}
        >
          <EntryFields
            fields={fields}
            values={answersOf(fields, shared, adjusting)}
            problems={failureOf(answersOf(fields, shared, adjusting))?.fields}
            onChange={(values) =>
              dispatch({ type: "adjust", patientId: adjustingId, values })
            }
          />
          <Button
            title="Use the shared values"
            variant="plain"
            onPress={closeWith("adjust")}
          />
          {rows.length > 1 && (
            <Button
              title="Leave out of this batch"
              variant="plain"
              onPress={closeWith("drop")}
            />
          )}
        </Sheet>
      )}
    </>
  );
};

export default BatchFill;
