import useWardClock from "../../hooks/useWardClock";
import Card from "../common/Card";
import Detail from "../common/Detail";
import IconLine from "./IconLine";
import { eventLine } from "./loopText";

const nextStep = ({ status, escalateAt, reachBy, timeline }) => {
  const reached = timeline.some(({ event }) => event === "reached");
  if (reachBy && !reached) return [reachBy, "Escalates if no phone answers"];
  const unless = status === "open" ? "nobody takes it" : "it is not closed";
  return [escalateAt, `Escalates if ${unless}`];
};

const Timeline = ({ loop }) => {
  const { timeText } = useWardClock();
  const [nextAt, nextText] = nextStep(loop);
  return (
    <>
      <Card>
        {loop.timeline.map((entry, index) => {
          const { text, ...look } = eventLine(entry);
          return (
            <IconLine
              key={index}
              {...look}
              text={`${timeText(entry.at)} ${text}`}
            />
          );
        })}
        {nextAt && (
          <IconLine
            icon="time"
            tone="danger"
            text={`${timeText(nextAt)} ${nextText}`}
          />
        )}
      </Card>
      {loop.notified && (
        <Card tone="success">
          <Detail label="Who was told" value={loop.notified} />
          <Detail label="Read back" value={loop.readBack ? "Yes" : "No"} />
          <Detail label="Action taken" value={loop.action} />
        </Card>
      )}
    </>
  );
};

export default Timeline;
