import { useMemo } from "react";
import { countText } from "../../utils/countText";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Card from "../common/Card";
import Row from "../common/Row";
import TubeCounts from "./TubeCounts";
import { countTubes } from "./worklist";

const total = (counts) => counts.reduce((sum, { count }) => sum + count, 0);

const TubesToBring = ({ patients, tubeOf }) => {
  const { counts, statCount } = useMemo(() => {
    const specimens = patients.flatMap((patient) => patient.specimens);
    const urgent = specimens.filter(({ priority }) => priority === "stat");
    return {
      counts: countTubes(specimens, tubeOf),
      statCount: total(countTubes(urgent, tubeOf)),
    };
  }, [patients, tubeOf]);
  if (counts.length === 0) return null;
  return (
    <Card>
      <Row spread wrap>
        <AppText variant="strong">
          Bring {countText(total(counts), "tube")}
        </AppText>
        {statCount > 0 && (
          <Badge text={`${statCount} STAT`} tone="danger" icon="flash" />
        )}
      </Row>
      <TubeCounts counts={counts} />
    </Card>
  );
};

export default TubesToBring;
