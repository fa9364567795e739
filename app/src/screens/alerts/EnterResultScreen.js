import { useEffect } from "react";
import { useFieldArray } from "react-hook-form";
import { MAX_REPORT_SIZE } from "@bedside/rules/forms/result";
import DiscardGuard from "../../components/common/DiscardGuard";
import RecordField from "../../components/admin/RecordField";
import LabOrderField from "../../components/alerts/LabOrderField";
import MeasurementFields from "../../components/alerts/MeasurementFields";
import useReportForm from "../../components/alerts/useReportForm";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import ErrorNotice from "../../components/common/ErrorNotice";
import FormField from "../../components/common/FormField";
import Screen from "../../components/common/Screen";
import { space } from "../../constant/theme";
import patients from "../admin/records/patients";

const blank = () => ({
  ...{ name: "", value: "", unit: "", refLow: "", refHigh: "", notes: "" },
  critical: false,
});

const EnterResultScreen = ({ route }) => {
  const { control, watch, setValue, submit, error, unsaved } = useReportForm({
    patientId: route.params?.patientId ?? null,
    orderId: null,
    results: [blank()],
  });
  const { fields, append, remove } = useFieldArray({
    control,
    name: "results",
  });
  const patientId = watch("patientId");
  useEffect(() => setValue("orderId", null), [patientId, setValue]);
  return (
    <Screen
      title="Enter a result"
      footer={
        <>
          <ErrorNotice error={error} />
          <Button
            title={fields.length > 1 ? "Save results" : "Save result"}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="patientId"
        type={RecordField}
        of={patients}
        label="Patient"
        required
      />
      {patientId && <LabOrderField control={control} patientId={patientId} />}
      {fields.map(({ id }, index) => (
        <Card key={id} style={{ gap: space.m }}>
          <MeasurementFields control={control} index={index} />
          {fields.length > 1 && (
            <Button
              title="Remove"
              label={`Remove test ${index + 1}`}
              variant="plain"
              onPress={() => remove(index)}
            />
          )}
        </Card>
      ))}
      {fields.length < MAX_REPORT_SIZE && (
        <Button
          title="Add another test"
          icon="add"
          variant="outline"
          onPress={() => append(blank())}
        />
      )}
      <DiscardGuard when={unsaved} />
    </Screen>
  );
};

export default EnterResultScreen;
