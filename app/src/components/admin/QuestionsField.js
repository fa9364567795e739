import { useFormState } from "react-hook-form";
import { StyleSheet } from "react-native";
import { space } from "../../constant/theme";
import { randomId } from "../../utils/randomId";
import Button from "../common/Button";
import Field from "../common/Field";
import QuestionCard from "./QuestionCard";

// The key is made once and never reused, so renaming a field keeps its answers with it.
const newQuestion = () => ({
  key: `field-${randomId(4)}`,
  label: "",
  type: null,
  options: "",
  required: false,
});

/** The editor of a template's fields. */
const QuestionsField = ({ value: questions, onChange, ...field }) => {
  const { errors } = useFormState();
  const splice = (start, count, ...inserted) =>
    onChange([
      ...questions.slice(0, start),
      ...inserted,
      ...questions.slice(start + count),
    ]);
  return (
    <Field {...field} style={styles.field}>
      {questions.map((question, index) => (
        <QuestionCard
          key={question.key}
          number={index + 1}
          question={question}
          errors={errors.fields?.[index]}
          onChange={(changes) => splice(index, 1, { ...question, ...changes })}
          onMoveUp={() => splice(index - 1, 2, question, questions[index - 1])}
          onRemove={() => splice(index, 1)}
        />
      ))}
      <Button
        title="Add a field"
        icon="add"
        variant="outline"
        onPress={() => onChange([...questions, newQuestion()])}
      />
    </Field>
  );
};

const styles = StyleSheet.create({ field: { gap: space.m } });

export default QuestionsField;
