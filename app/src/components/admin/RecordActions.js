import { openScreen } from "../../navigation/navigationRef";
import Button from "../common/Button";
import Row from "../common/Row";

/** What can be done to a saved record besides editing it. */
const RecordActions = ({ description, record, onChanged }) => {
  const { Actions, historyBy } = description;
  return (
    <Row wrap>
      {Actions && <Actions record={record} onChanged={onChanged} />}
      <Button
        title="History"
        variant="outline"
        onPress={() => openScreen("AuditLog", { [historyBy]: record.id })}
      />
    </Row>
  );
};

export default RecordActions;
