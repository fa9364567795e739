import { MINUTE, ms } from "@bedside/rules/time";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Row from "../common/Row";
import EntryValues from "./EntryValues";

const SENT_LATE_AFTER = 5 * MINUTE;

/** An entry as it was written, whatever has become of its template. */
const EntryDetails = ({ entry }) => {
  const { timeText } = useWardClock();
  const sentLate = ms(entry.enteredAt) - ms(entry.writtenAt) > SENT_LATE_AFTER;
  return (
    <>
      <Row wrap>
        <AppText variant="secondary">
          {timeText(entry.chartedAt)} · {entry.enteredByName}
        </AppText>
        {entry.superseded && (
          <Badge text="Superseded" tone="warning" icon="arrow-up" />
        )}
        {entry.editedFrom && (
          <Badge text={`Edited ${timeText(entry.writtenAt)}`} icon="pencil" />
        )}
        {sentLate && (
          <Badge
            text={`Received ${timeText(entry.enteredAt)}`}
            icon="cloud-upload"
          />
        )}
      </Row>
      <EntryValues fields={entry.fields} values={entry.values} />
    </>
  );
};

export default EntryDetails;
