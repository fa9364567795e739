import useMe from "../../hooks/useMe";
import useWardClock from "../../hooks/useWardClock";
import Notice from "../common/Notice";

/** Says what others did to this visit's tubes, so that none just disappears or looks done. */
const DrawChanges = ({ draw }) => {
  const { user } = useMe();
  const { timeText } = useWardClock();
  const byOthers = draw.plan.draw.filter(
    ({ collectedBy }) => collectedBy && collectedBy !== user.id,
  );
  const changes = [
    ...draw.cancelled.map(
      ({ test }) => `${test} was cancelled. Do not draw it.`,
    ),
    ...byOthers.map(
      ({ test, recordedByName, collectedAt }) =>
        `${test} was already collected by ${recordedByName}, ${timeText(collectedAt)}.`,
    ),
  ];
  return changes.map((text, index) => (
    <Notice key={index} tone="warning" text={text} />
  ));
};

export default DrawChanges;
