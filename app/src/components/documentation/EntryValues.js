import { answerTo, isAnswered } from "@bedside/rules/entryValues";
import AppText from "../common/AppText";

const answerText = (answer) => {
  if (typeof answer !== "boolean") return String(answer);
  return answer ? "Yes" : "No";
};

const EntryValues = ({ fields, values }) =>
  fields
    .filter((field) => isAnswered(answerTo(field, values)))
    .map(({ key, label }) => (
      <AppText key={key}>
        {label}: <AppText variant="strong">{answerText(values[key])}</AppText>
      </AppText>
    ));

export default EntryValues;
