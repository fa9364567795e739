import { memo } from "react";
import { ms } from "@bedside/rules/time";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Card from "../common/Card";
import PatientDetails from "../common/PatientDetails";
import NameAndBed from "../patients/NameAndBed";
import BadgeRow from "./BadgeRow";
import TubeCounts from "./TubeCounts";
import { dueBadges } from "./dueBadges";
import { countTubes, needsRedraw } from "./worklist";

/** One patient's waiting tubes. `visit` is a colleague who is at this bedside. */
const WorklistCard = ({ patient, tubeOf, unitName, visit, onOpen }) => {
  const clock = useWardClock();
  const pending = patient.specimens.filter(
    ({ status }) => status === "pending",
  );
  const badges = [
    ...dueBadges(pending, clock),
    patient.specimens.some(needsRedraw) && {
      text: "Needs redraw",
      tone: "warning",
      icon: "refresh",
    },
    patient.similarName && {
      text: "Similar name",
      tone: "warning",
      icon: "people",
    },
    ms(visit?.until) > clock.now && {
      text: `${visit.displayName} is here`,
      tone: "info",
      icon: "walk",
    },
  ];
  const urgent = badges.some((badge) => badge?.tone === "danger");
  const summary = [
    pending[0] && `Due ${clock.timeText(pending[0].dueAt)}`,
    unitName,
    patient.specimens.map(({ test }) => test).join(", "),
  ];
  return (
    <Card tone={urgent ? "danger" : undefined} onPress={() => onOpen(patient)}>
      <NameAndBed patient={patient} />
      <PatientDetails patient={patient} withMrn />
      {pending.length > 0 && (
        <TubeCounts counts={countTubes(pending, tubeOf)} />
      )}
      <AppText variant="secondary" numberOfLines={2}>
        {summary.filter(Boolean).join(" · ")}
      </AppText>
      <BadgeRow badges={badges} />
    </Card>
  );
};

export default memo(WorklistCard);
