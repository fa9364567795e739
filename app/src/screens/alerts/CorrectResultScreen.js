import DiscardGuard from "../../components/common/DiscardGuard";
import MeasurementFields from "../../components/alerts/MeasurementFields";
import useReportForm from "../../components/alerts/useReportForm";
import Button from "../../components/common/Button";
import ErrorNotice from "../../components/common/ErrorNotice";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import useRead from "../../hooks/useRead";
import { resultQuery } from "../../services/resultService";

const TITLE = "Correct result";

const Correction = ({ result }) => {
  const { id, patient, name, value, unit, refLow, refHigh, critical } = result;
  const form = useReportForm({
    patientId: patient.id,
    results: [{ correctsId: id, name, value, unit, refLow, refHigh, critical }],
  });
  return (
    <Screen
      title={TITLE}
      patient={patient}
      footer={
        <>
          <ErrorNotice error={form.error} />
          <Button title="Save correction" onPress={form.submit} />
        </>
      }
    >
      <Notice text="The old value stays on the chart as superseded. If either value is critical, the unit is alerted again." />
      <MeasurementFields control={form.control} index={0} />
      <DiscardGuard when={form.unsaved} />
    </Screen>
  );
};

const CorrectResultScreen = ({ route }) => {
  const query = useRead(resultQuery(route.params.resultId));
  return query.data ? (
    <Correction result={query.data} />
  ) : (
    <Screen title={TITLE} query={query} />
  );
};

export default CorrectResultScreen;
