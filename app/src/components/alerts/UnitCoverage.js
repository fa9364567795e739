import { useState } from "react";
import { space } from "../../constant/theme";
import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import { sendTestAlert, testAlertQuery } from "../../services/alertService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import ErrorNotice from "../common/ErrorNotice";
import Notice from "../common/Notice";
import QueryState from "../common/QueryState";
import People from "./People";
import Recipients from "./Recipients";

const UnitCoverage = ({ unit }) => {
  const [testId, setTestId] = useState(null);
  const test = useWrite(sendTestAlert, { onDone: ({ id }) => setTestId(id) });
  const answers = useRead(testAlertQuery(testId), { enabled: Boolean(testId) });
  const { name, covered, patientCount, clinicians, contacts } = unit;
  return (
    <Card tone={covered ? "success" : "danger"} style={{ gap: space.s }}>
      <AppText variant="heading">{name}</AppText>
      <AppText variant="secondary">
        {patientCount} {patientCount === 1 ? "patient" : "patients"}
      </AppText>
      {!covered && (
        <Notice tone="danger" text="No clinician on this unit can be reached" />
      )}
      <People title="Clinicians" people={clinicians} />
      <People title="Escalation contacts" people={contacts} />
      {testId && (
        <QueryState query={answers}>
          {({ items }) => (
            <>
              <AppText variant="label">
                Test alert: {items.filter(({ reachedAt }) => reachedAt).length}{" "}
                of {items.length} answered
              </AppText>
              <Recipients people={items} />
            </>
          )}
        </QueryState>
      )}
      <ErrorNotice error={test.error} />
      <Button
        title="Send a test alert"
        label={`Send a test alert to ${name}`}
        variant="outline"
        disabled={clinicians.length + contacts.length === 0}
        onPress={() => test.run(unit.id)}
      />
    </Card>
  );
};

export default UnitCoverage;
