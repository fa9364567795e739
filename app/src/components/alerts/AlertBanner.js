import { useRoute } from "@react-navigation/native";
import { useQuery } from "@tanstack/react-query";
import { useAlertLine } from "../../services/alertLine";
import { alertSummaryQuery } from "../../services/alertService";
import { useSession } from "../../services/session";
import CriticalStrip from "./CriticalStrip";
import LineStrip from "./LineStrip";
import UnnamedCriticalStrip from "./UnnamedCriticalStrip";
import { openScreen } from "../../navigation/navigationRef";

/** On every screen: critical results that need this user, and a line that cannot bring them. */
const AlertBanner = () => {
  const { name, params } = useRoute();
  const enabled = useSession((session) => Boolean(session.token));
  const { data, isError } = useQuery({ ...alertSummaryQuery, enabled });
  const ringing = useAlertLine((state) => state.ringing);
  const pinned = data?.pinned ?? [];

  // The result screen already shows all of its patient's criticals.
  const shownPatientId =
    name === "CriticalResult" &&
    pinned.find(({ refId }) => refId === params.resultId)?.patientId;
  const elsewhere = pinned.filter(
    ({ patientId, status }) => !status || patientId !== shownPatientId,
  );
  const unfetched =
    isError && ringing.some((id) => !pinned.some((alert) => alert.id === id));

  return (
    <>
      {unfetched ? (
        <UnnamedCriticalStrip
          detail="Its details could not be loaded"
          onPress={() => openScreen("Alerts")}
        />
      ) : (
        elsewhere.length > 0 && <CriticalStrip alerts={elsewhere} />
      )}
      {name !== "AlertSettings" && <LineStrip />}
    </>
  );
};

export default AlertBanner;
