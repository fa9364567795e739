import useWardClock from "../../hooks/useWardClock";
import PersonLine from "./PersonLine";

const Recipients = ({ people }) => {
  const { timeText } = useWardClock();
  return people.map(({ userId, displayName, reachedAt }) => (
    <PersonLine
      key={userId}
      name={displayName}
      there={Boolean(reachedAt)}
      text={reachedAt ? `Reached ${timeText(reachedAt)}` : "Not reached"}
    />
  ));
};

export default Recipients;
