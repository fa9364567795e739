import { useState } from "react";
import { openScreen } from "../../navigation/navigationRef";
import { changeRecord } from "../../services/recordService";
import PrintButtons from "../collections/PrintButtons";
import Button from "../common/Button";
import ConfirmSheet from "../common/ConfirmSheet";

const MOVES = {
  admitted: {
    to: "discharged",
    action: "Discharge",
    variant: "danger",
    effect:
      "They leave the unit's lists, and no dose or specimen can be recorded for them.",
  },
  discharged: {
    to: "admitted",
    action: "Readmit",
    variant: "outline",
    effect:
      "Within 6 hours of the discharge, this undoes it. Later it starts a new stay, and the old orders are cancelled. Check the unit and bed afterwards.",
  },
};

const PatientActions = ({ record, onChanged }) => {
  const [asking, setAsking] = useState(false);
  const { to, action, variant, effect } = MOVES[record.status];
  const done = (patient) => {
    setAsking(false);
    onChanged(patient);
  };
  return (
    <>
      {record.status === "admitted" && (
        <PrintButtons kind="wristband" patientId={record.id} />
      )}
      <Button
        title="Orders"
        variant="outline"
        onPress={() => openScreen("OrderRecords", { patientId: record.id })}
      />
      <Button
        title={action}
        variant={variant}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <ConfirmSheet
          title={`${action} ${record.name}?`}
          text={effect}
          action={`${action} patient`}
          variant={variant}
          send={() => changeRecord("patients", record.id, { status: to })}
          onDone={done}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
};

export default PatientActions;
