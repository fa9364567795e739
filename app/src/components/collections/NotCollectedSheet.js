import {
  NOT_COLLECTED_REASONS,
  notCollectedForm,
} from "@bedside/rules/forms/collection";
import useSchemaForm from "../../hooks/useSchemaForm";
import { CONNECTION_NEEDED, useConnection } from "../../services/connection";
import { markNotCollected } from "../../services/specimenService";
import { wordOptions } from "../../utils/options";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Sheet from "../common/Sheet";

/** `ticked` is the rest of this draw, since a patient who is away misses all of it. */
const NotCollectedSheet = ({ patient, tubes, ticked, onClose }) => {
  const online = useConnection((connection) => connection.online);
  const { control, watch, error, submit } = useSchemaForm({
    schema: notCollectedForm,
    defaultValues: { specimenIds: ticked.map(({ id }) => id) },
    send: (entry) => markNotCollected(patient.id, entry),
    onDone: onClose,
  });
  return (
    <Sheet
      title="Not collected"
      onClose={onClose}
      footer={
        <>
          <ErrorNotice
            error={online ? error : { message: CONNECTION_NEEDED }}
          />
          <Button
            title="Record as not collected"
            disabled={!online}
            onPress={submit}
          />
        </>
      }
    >
      <FormField
        control={control}
        name="specimenIds"
        label={`Tubes for ${patient.name}`}
        type="chips"
        multiple
        options={tubes.map(({ id, type, test }) => ({
          value: id,
          label: `${type.name} · ${test}`,
        }))}
      />
      <FormField
        control={control}
        name="reason"
        label="Reason"
        type="chips"
        options={wordOptions(NOT_COLLECTED_REASONS)}
        required
      />
      <FormField
        control={control}
        name="note"
        label="Note"
        required={watch("reason") === "other"}
      />
      <AppText variant="secondary">
        Clinicians on the unit will be alerted.
      </AppText>
    </Sheet>
  );
};

export default NotCollectedSheet;
