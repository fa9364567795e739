import { useState } from "react";
import useMe from "../../hooks/useMe";
import useWardClock from "../../hooks/useWardClock";
import useWrite from "../../hooks/useWrite";
import { endCover } from "../../services/authService";
import Button from "../common/Button";
import Card from "../common/Card";
import Detail from "../common/Detail";
import ErrorNotice from "../common/ErrorNotice";
import LinkCard from "../common/LinkCard";
import CoverSheet from "./CoverSheet";

/** The unit that a floated clinician is covering, or the way to start. */
const UnitCover = () => {
  const { user, units } = useMe();
  const { timeText } = useWardClock();
  const [asking, setAsking] = useState(false);
  const { run, error } = useWrite(endCover);
  const covered = units.find(({ id }) => id === user.coverUnitId);
  return (
    <>
      {covered ? (
        <Card tone="info">
          <Detail
            label="Covering"
            value={`${covered.name} until ${timeText(user.coverUntil)}`}
          />
          <ErrorNotice error={error} />
          <Button title="Stop covering" variant="outline" onPress={run} />
        </Card>
      ) : (
        <LinkCard
          icon="swap-horizontal"
          title="Cover another unit"
          detail="When floated, for up to 12 hours"
          onPress={() => setAsking(true)}
        />
      )}
      {asking && <CoverSheet onClose={() => setAsking(false)} />}
    </>
  );
};

export default UnitCover;
