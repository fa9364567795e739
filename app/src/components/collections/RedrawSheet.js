import { useState } from "react";
import { redrawForm } from "@bedside/rules/forms/collection";
import useSchemaForm from "../../hooks/useSchemaForm";
import useWardClock from "../../hooks/useWardClock";
import { redrawSpecimen } from "../../services/specimenService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Notice from "../common/Notice";
import Sheet from "../common/Sheet";
import PrintButtons from "./PrintButtons";
import { tubeTitle } from "./tubeWords";

const LAB_REASONS = [
  "Haemolysed",
  "Clotted",
  "Not enough sample",
  "Recorded in error",
];

const RedrawSheet = ({ patient, tube, onClose }) => {
  const { timeText } = useWardClock();
  const [redraw, setRedraw] = useState(null);
  const missed = tube.status === "notCollected";
  const { control, error, submit } = useSchemaForm({
    schema: redrawForm,
    defaultValues: { reason: missed ? tube.reason : "" },
    send: (request) => redrawSpecimen(tube.id, request),
    onDone: setRedraw,
  });

  if (redraw) {
    return (
      <Sheet
        title="Redraw ordered"
        onClose={onClose}
        footer={<Button title="Done" onPress={onClose} />}
      >
        <Notice
          tone="success"
          text={`Due ${timeText(redraw.dueAt)}. It needs a new label: the old one no longer scans.`}
        />
        <PrintButtons
          kind="labels"
          patientId={patient.id}
          specimenIds={[redraw.id]}
        />
      </Sheet>
    );
  }
  return (
    <Sheet
      title="Redraw"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button title="Order redraw" onPress={submit} />
        </>
      }
    >
      <AppText variant="strong">
        {patient.name} · {tubeTitle(tube)} · {tube.test}
      </AppText>
      <FormField
        control={control}
        name="reason"
        label="Reason"
        required
        suggestions={missed ? undefined : LAB_REASONS}
      />
      <FormField
        control={control}
        name="dueAt"
        label="Due"
        type="instant"
        hint="Leave empty for as soon as it can be drawn."
      />
    </Sheet>
  );
};

export default RedrawSheet;
