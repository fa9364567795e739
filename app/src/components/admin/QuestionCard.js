import { StyleSheet } from "react-native";
import { FIELD_TYPES } from "@bedside/rules/forms/template";
import { colors, space } from "../../constant/theme";
import { capitalise } from "../../utils/options";
import AppText from "../common/AppText";
import Card from "../common/Card";
import CheckField from "../common/CheckField";
import ChipsField from "../common/ChipsField";
import IconButton from "../common/IconButton";
import Row from "../common/Row";
import TextField from "../common/TextField";

const TYPES = FIELD_TYPES.map((value) => ({
  value,
  label: value === "bool" ? "Yes or no" : capitalise(value),
}));

const QuestionCard = ({
  number,
  question,
  errors,
  onChange,
  onMoveUp,
  onRemove,
}) => {
  const title = `Field ${number}`;
  const bind = (key) => ({
    value: question[key],
    onChange: (value) => onChange({ [key]: value }),
    error: errors?.[key]?.message,
  });
  return (
    <Card style={styles.card}>
      <Row gap={0}>
        <AppText variant="strong" style={styles.title}>
          {title}
        </AppText>
        {number > 1 && (
          <IconButton
            icon="arrow-up"
            label={`Move field ${number} up`}
            onPress={onMoveUp}
          />
        )}
        <IconButton
          icon="trash-outline"
          label={`Remove field ${number}`}
          color={colors.danger}
          onPress={onRemove}
        />
      </Row>
      <TextField
        label="Label"
        aria-label={`${title} label`}
        required
        {...bind("label")}
      />
      <ChipsField label="Answer" options={TYPES} required {...bind("type")} />
      {question.type === "choice" && (
        <TextField
          label="Options"
          aria-label={`${title} options`}
          hint="One a line."
          multiline
          required
          {...bind("options")}
        />
      )}
      <CheckField label="Must be answered" {...bind("required")} />
    </Card>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.s, paddingVertical: space.xs },
  title: { flex: 1 },
});

export default QuestionCard;
