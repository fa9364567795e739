import { useEffect } from "react";
import { useForm } from "react-hook-form";
import { problemsByField } from "@bedside/rules/forms/fields";
import useWrite from "./useWrite";

/**
 * A form checked by the same schema as its route. Give `control` to each FormField, `submit`
 * to the button and `error` to an ErrorNotice. A refusal keeps what was typed.
 * `toInput` turns the form's values into the request, where they differ.
 */
const useSchemaForm = ({
  schema,
  defaultValues,
  toInput = (values) => values,
  send,
  onDone,
}) => {
  const form = useForm({ defaultValues });

  // A mark goes as soon as its field is edited.
  useEffect(() => {
    const { unsubscribe } = form.watch(
      (_, { name }) => name && form.clearErrors(name),
    );
    return unsubscribe;
  }, [form]);

  const pointAt = (problems) =>
    Object.entries(problems).forEach(([path, message], index) =>
      // An error in a list's item shows under the list.
      form.setError(
        path.replace(/\.\d+$/, ""),
        { message },
        { shouldFocus: index === 0 },
      ),
    );

  const write = useWrite(
    async (values) => {
      const { data, error } = schema.safeParse(toInput(values));
      if (error) {
        pointAt(problemsByField(error));
        throw new Error("Check the marked fields.");
      }
      try {
        const answer = await send(data);
        form.reset(values);
        return answer;
      } catch (refusal) {
        pointAt(refusal.fields ?? {});
        throw refusal.fields
          ? new Error(`Not saved. ${Object.values(refusal.fields)[0]}`)
          : refusal;
      }
    },
    { onDone },
  );

  return {
    ...form,
    error: write.error,
    submit: () => {
      form.clearErrors();
      return write.run(form.getValues());
    },
  };
};

export default useSchemaForm;
