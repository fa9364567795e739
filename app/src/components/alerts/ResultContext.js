import { ms } from "@bedside/rules/time";
import useWardClock from "../../hooks/useWardClock";
import Card from "../common/Card";
import IconLine from "./IconLine";
import { drawText } from "./resultLook";

/** How the sample was drawn, and which doses may depend on the value. */
const ResultContext = ({ result }) => {
  const { now, timeText } = useWardClock();
  const drawn = drawText(result, timeText);
  if (!drawn && result.doses.length === 0) return null;
  const doseText = ({ name, scheduledAt }) =>
    scheduledAt
      ? `${name} ${ms(scheduledAt) < ms(now) ? "was" : "is"} due at ${timeText(scheduledAt)}`
      : `${name} is ordered as needed`;
  return (
    <Card>
      {drawn && <IconLine icon="flask" tone="warning" text={drawn} />}
      {result.doses.map((dose) => (
        <IconLine
          key={dose.id}
          icon="medkit"
          tone="warning"
          text={doseText(dose)}
        />
      ))}
    </Card>
  );
};

export default ResultContext;
