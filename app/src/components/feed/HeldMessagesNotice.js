import useRead from "../../hooks/useRead";
import useWardClock from "../../hooks/useWardClock";
import { heldForPatientQuery } from "../../services/feedService";
import AppText from "../common/AppText";
import Notice from "../common/Notice";

/** Keeps a chart from looking complete while the feed holds something for it. */
const HeldMessagesNotice = ({ patientId }) => {
  const { data: held, error } = useRead(heldForPatientQuery(patientId));
  const { timeText } = useWardClock();
  if (!held && error) {
    return (
      <Notice
        tone="warning"
        text="Could not check for orders that have not reached this chart."
      />
    );
  }
  if (!held?.length) return null;
  return (
    <Notice tone="warning" text="This chart is incomplete">
      {held.flatMap(({ id, receivedAt, missing }) =>
        missing.map((line) => (
          <AppText
            key={id + line}
          >{`${line} (${timeText(receivedAt)})`}</AppText>
        )),
      )}
      <AppText variant="secondary">
        Check the hospital's record, and ask an administrator to add what is
        missing.
      </AppText>
    </Notice>
  );
};

export default HeldMessagesNotice;
