import AppText from "../common/AppText";
import PersonLine from "./PersonLine";

const People = ({ title, people }) => (
  <>
    <AppText variant="label">{title}</AppText>
    {people.length === 0 && <AppText variant="secondary">None</AppText>}
    {people.map(({ id, displayName, reachable }) => (
      <PersonLine key={id} name={displayName} there={reachable} />
    ))}
  </>
);

export default People;
