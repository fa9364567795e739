import { useEffect } from "react";
import { isOverdue, isUnclosed } from "@bedside/rules/escalation";
import AdminActions from "../../components/alerts/AdminActions";
import ClinicianActions from "../../components/alerts/ClinicianActions";
import Recipients from "../../components/alerts/Recipients";
import ResultContext from "../../components/alerts/ResultContext";
import ResultList from "../../components/alerts/ResultList";
import Timeline from "../../components/alerts/Timeline";
import ValueCard from "../../components/alerts/ValueCard";
import { loopState } from "../../components/alerts/loopText";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import { usableData } from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import Section from "../../components/common/Section";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import { markRead } from "../../navigation/alertTargets";
import { alertSummaryQuery } from "../../services/alertService";
import { resultQuery } from "../../services/resultService";

const actionsFor = (result, user) => {
  const { loop, status } = result;
  if (user.role === "admin") {
    return status === "current" && <AdminActions result={result} />;
  }
  const canAct =
    user.role === "clinician" &&
    loop &&
    isUnclosed(loop) &&
    (loop.status === "open" || loop.ownerId === user.id || isOverdue(loop));
  return canAct && <ClinicianActions result={result} />;
};

/** However the reader got here, this patient's critical alerts have now been seen. */
const useMarkSeen = (patientId) => {
  const unseenId = useRead(alertSummaryQuery).data?.pinned.find(
    (alert) => alert.status && !alert.read && alert.patientId === patientId,
  )?.id;
  useEffect(() => {
    if (unseenId) markRead(unseenId).catch(() => {});
  }, [unseenId]);
};

const related = (title, results) =>
  results[0] && (
    <Section title={title}>
      <ResultList results={results} />
    </Section>
  );

/** Any result, and for a critical one its loop. */
const CriticalResultScreen = ({ route }) => {
  const { user } = useMe();
  const query = useRead(resultQuery(route.params.resultId));
  const { patient, loop } = usableData(query) ?? {};
  useMarkSeen(patient?.id);
  return (
    <Screen
      title={loop ? "Critical result" : "Result"}
      patient={patient}
      query={query}
      top={
        ["owned", "closed"].includes(loop?.status) && (
          <Notice strip {...loopState(loop, user.id)} />
        )
      }
      footer={(result) => actionsFor(result, user)}
    >
      {(result) => (
        <>
          {result.status === "withdrawn" && (
            <Notice
              tone="warning"
              text={`Withdrawn: ${result.withdrawnReason}. Do not act on it.`}
            />
          )}
          {related("Replaced by this correction", [result.correctedBy])}
          <ValueCard result={result} />
          {related("It corrects", [result.corrects])}
          {related("With this result", result.others)}
          <ResultContext result={result} />
          {loop && <Timeline loop={loop} />}
          {loop && (
            <Section title="Alerted">
              <Card>
                <Recipients people={loop.recipients} />
              </Card>
            </Section>
          )}
        </>
      )}
    </Screen>
  );
};

export default CriticalResultScreen;
