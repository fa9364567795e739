import useMe from "../../hooks/useMe";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Row from "../common/Row";

/** A record in two lines and some badges, as its description sums it up. */
const RecordCard = ({ description, record, onPress, style }) => {
  const { units } = useMe();
  const { timeText } = useWardClock();
  const unitName = (unitId) => units.find(({ id }) => id === unitId)?.name;
  const summary = description.summarise(record, { unitName, timeText });
  const detail = summary.details.filter(Boolean).join(" · ");
  const badges = summary.badges?.filter(Boolean) ?? [];
  return (
    <Card onPress={onPress} style={style}>
      <AppText variant="strong" numberOfLines={3}>
        {summary.title}
      </AppText>
      {summary.subtitle ? <AppText>{summary.subtitle}</AppText> : null}
      {detail ? <AppText variant="secondary">{detail}</AppText> : null}
      {badges.length > 0 && (
        <Row wrap gap={6}>
          {badges.map((badge) => (
            <Badge key={badge.text} {...badge} />
          ))}
        </Row>
      )}
    </Card>
  );
};

export default RecordCard;
