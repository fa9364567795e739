import { ms } from "@bedside/rules/time";
import PrintButtons from "../../components/collections/PrintButtons";
import TubeHistoryCard from "../../components/collections/TubeHistoryCard";
import usePatientTubes from "../../components/collections/usePatientTubes";
import useTubeSheets from "../../components/collections/useTubeSheets";
import { needsRedraw } from "../../components/collections/worklist";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import { COLLECTORS } from "../../constant/roles";
import useMe from "../../hooks/useMe";
import { openScreen } from "../../navigation/navigationRef";

const lastChange = ({ recordedAt, createdAt }) => ms(recordedAt ?? createdAt);

/** Missed tubes, then pending ones in order of draw, then the rest, newest first. */
const byNeed = (tubes) => {
  const waiting = [
    ...tubes.filter(needsRedraw),
    ...tubes.filter(({ status }) => status === "pending"),
  ];
  const finished = tubes.filter((tube) => !waiting.includes(tube));
  return [
    ...waiting,
    ...finished.sort((a, b) => lastChange(b) - lastChange(a)),
  ];
};

const SpecimensScreen = ({ route }) => {
  const { patientId } = route.params;
  const collects = COLLECTORS.includes(useMe().user.role);
  const { query, chart } = usePatientTubes(patientId);
  const { patient, tubes = [] } = chart ?? {};
  const sheets = useTubeSheets(patient);
  const admitted = patient?.status === "admitted";
  const pendingIds = tubes
    .filter(({ status }) => admitted && status === "pending")
    .map(({ id }) => id);

  return (
    <Screen
      title="Specimens"
      patient={patient}
      query={query}
      scroll={false}
      footer={
        collects &&
        pendingIds.length > 0 && (
          <Button
            title="Collect"
            icon="barcode-outline"
            onPress={() => openScreen("Collect", { patientId })}
          />
        )
      }
    >
      <ItemList
        items={byNeed(tubes)}
        empty={
          <EmptyState
            icon="flask-outline"
            text="No specimens have been ordered."
          />
        }
        header={
          pendingIds.length > 1 && (
            <PrintButtons
              kind="labels"
              patientId={patientId}
              specimenIds={pendingIds}
            />
          )
        }
        renderItem={(tube) => (
          <TubeHistoryCard {...{ tube, sheets, collects, admitted }} />
        )}
      />
      {sheets.open}
    </Screen>
  );
};

export default SpecimensScreen;
