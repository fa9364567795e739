import { useState } from "react";
import useWrite from "../../hooks/useWrite";
import { openScreen } from "../../navigation/navigationRef";
import { changeRecord } from "../../services/recordService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import Sheet from "../common/Sheet";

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
  const move = useWrite(
    () => changeRecord("patients", record.id, { status: to }),
    {
      onDone: (patient) => {
        setAsking(false);
        onChanged(patient);
      },
    },
  );
  return (
    <>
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
        <Sheet
          title={`${action} ${record.name}?`}
          onClose={() => setAsking(false)}
          footer={
            <>
              <ErrorNotice error={move.error} />
              <Button title={`${action} patient`} onPress={() => move.run()} />
            </>
          }
        >
          <AppText>{effect}</AppText>
        </Sheet>
      )}
    </>
  );
};

export default PatientActions;
