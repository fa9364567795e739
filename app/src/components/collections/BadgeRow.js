import Badge from "../common/Badge";
import Row from "../common/Row";

/** The badges that apply, and no gap where none does. */
const BadgeRow = ({ badges }) => {
  const shown = badges.filter(Boolean);
  if (shown.length === 0) return null;
  return (
    <Row wrap gap={6}>
      {shown.map((badge, index) => (
        <Badge key={index} {...badge} />
      ))}
    </Row>
  );
};

export default BadgeRow;
