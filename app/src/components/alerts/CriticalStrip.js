import useMe from "../../hooks/useMe";
import useWardClock from "../../hooks/useWardClock";
import { openAlert } from "../../navigation/alertTargets";
import BannerStrip from "./BannerStrip";
import { loopState, needsAnyone } from "./loopText";

const titleOf = (alerts) => {
  const beds = [...new Set(alerts.map(({ bed }) => bed).filter(Boolean))];
  const what =
    alerts.length > 1 ? `${alerts.length} critical results` : "Critical result";
  if (beds.length === 0) return what;
  return `${what}, ${beds.length > 1 ? `${beds.length} patients` : `bed ${beds[0]}`}`;
};

/** Red while anyone is needed, amber for one's own to close, and nothing for another's. */
const CriticalStrip = ({ alerts }) => {
  const userId = useMe().user.id;
  const { now } = useWardClock();
  const waiting = alerts.filter(needsAnyone);
  const mine = alerts.filter(({ ownerId }) => ownerId === userId);
  const urgent = waiting.length > 0;
  const shown = urgent ? waiting : mine;
  if (shown.length === 0) return null;

  const [oldest] = shown;
  const state = oldest.status
    ? loopState(oldest, userId, now).text
    : "It could not be filed. Open it now";
  return (
    <BannerStrip
      look={urgent ? "critical" : "warning"}
      icon={urgent ? "alert-circle" : "hand-left"}
      title={titleOf(shown)}
      detail={urgent ? state : "Yours to close"}
      onPress={() => openAlert(oldest)}
    />
  );
};

export default CriticalStrip;
