import { useState } from "react";
import { get, useFormState, useWatch } from "react-hook-form";
import useSchemaForm from "../../hooks/useSchemaForm";
import {
  differs,
  inputOf,
  mergeEdits,
  shownFields,
  valuesOf,
} from "./formValues";

/**
 * The state of one record's form. With `opened` it edits that record, sending only what
 * changed and the version that was seen; otherwise it creates one, starting from `draft`.
 */
const useRecordForm = (description, { opened, draft, onSaved }) => {
  const { fields, toRequest, create, change } = description;
  const [saved, setSaved] = useState(opened);
  const [clashes, setClashes] = useState([]);
  const before = valuesOf(fields, saved ?? draft);

  const toInput = (values) => {
    const shown = shownFields(fields, values, saved);
    if (!saved) return toRequest(inputOf(shown, values));
    const edited = shown.filter((field) => differs(field, values, before));
    return { ...toRequest(inputOf(edited, values)), version: saved.version };
  };

  const form = useSchemaForm({
    schema: saved ? description.changes : description.form,
    defaultValues: before,
    toInput,
    send: async (input) => {
      const record = await (saved
        ? change(input, saved)
        : create(input, draft));
      try {
        const attached = await description.attach?.(record, form.getValues());
        return { record: attached ?? record, input };
      } catch (refusal) {
        // The record is in, so trying again must change it and not create another.
        setSaved(record);
        throw refusal;
      }
    },
    onDone: onSaved,
  });
  const { control } = form;
  const values = useWatch({ control });
  const { errors } = useFormState({ control });
  const shown = shownFields(fields, values, saved);

  /** Moves the form on to a newer version of the record, keeping what was typed. */
  const rebase = (record) => {
    const merged = mergeEdits(fields, {
      before,
      typed: form.getValues(),
      latest: valuesOf(fields, record),
    });
    form.reset(merged.values);
    setClashes(merged.clashes);
    setSaved(record);
  };

  return {
    ...{ form, values, saved, shown, clashes, rebase },
    edited: shown.some((field) => differs(field, values, before)),
    marked: shown.filter(({ name }) => get(errors, name)),
  };
};

export default useRecordForm;
