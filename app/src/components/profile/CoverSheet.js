import { MAX_COVER_HOURS, coverForm } from "@bedside/rules/forms/cover";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import useSchemaForm from "../../hooks/useSchemaForm";
import { startCover } from "../../services/authService";
import { wholeListQuery } from "../../services/recordService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import QueryState from "../common/QueryState";
import Sheet from "../common/Sheet";

const HOURS = [1, 4, 8, MAX_COVER_HOURS].map((value) => ({
  value,
  label: `${value} h`,
}));

const CoverSheet = ({ onClose }) => {
  const { unitIds } = useMe().user;
  const units = useRead(wholeListQuery("units"));
  const { control, error, submit } = useSchemaForm({
    schema: coverForm,
    defaultValues: { hours: MAX_COVER_HOURS },
    send: startCover,
    onDone: onClose,
  });
  return (
    <Sheet
      title="Cover another unit"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice error={error} />
          <Button title="Start covering" onPress={submit} />
        </>
      }
    >
      <AppText variant="secondary">
        You will see its patients and get its alerts. This is audited, and your
        administrators are told.
      </AppText>
      <QueryState query={units}>
        {(all) => (
          <FormField
            control={control}
            name="unitId"
            type="picker"
            label="Unit"
            required
            options={all
              .filter(({ id }) => !unitIds.includes(id))
              .map(({ id, name }) => ({ value: id, label: name }))}
          />
        )}
      </QueryState>
      <FormField
        control={control}
        name="hours"
        type="chips"
        label="For"
        options={HOURS}
      />
      <FormField
        control={control}
        name="reason"
        label="Reason"
        required
        suggestions={["Floated for the shift", "Break relief"]}
      />
    </Sheet>
  );
};

export default CoverSheet;
