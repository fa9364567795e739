import ConfirmTubeStep from "../../components/collections/ConfirmTubeStep";
import DrawFinishedStep from "../../components/collections/DrawFinishedStep";
import DrawRefusedStep from "../../components/collections/DrawRefusedStep";
import DrawScanStep from "../../components/collections/DrawScanStep";
import OfflineNotice from "../../components/collections/OfflineNotice";
import useDraw from "../../components/collections/useDraw";
import usePatientTubes from "../../components/collections/usePatientTubes";
import useTubeSheets from "../../components/collections/useTubeSheets";
import Screen from "../../components/common/Screen";
import { useConnection } from "../../services/connection";

const STEP_ICONS = ["person", "flask", "checkmark-done"];

const STEPS = {
  scan: DrawScanStep,
  confirm: ConfirmTubeStep,
  refused: DrawRefusedStep,
  finished: DrawFinishedStep,
};

const stageOf = ({ step, wristband }) => {
  if (step === "finished") return 2;
  return wristband || step === "confirm" ? 1 : 0;
};

const Draw = ({ chart, wristband }) => {
  const draw = useDraw(chart, wristband);
  const sheets = useTubeSheets(chart.patient);
  const Step = STEPS[draw.step];
  const frame = {
    patient: chart.patient,
    progress: { icons: STEP_ICONS, current: stageOf(draw) },
  };
  return (
    <>
      <Step {...{ draw, frame, sheets }} />
      {sheets.open}
    </>
  );
};

/** `route.params.wristband` is a scan that was made on the way here. */
const CollectScreen = ({ route }) => {
  const { patientId, wristband } = route.params;
  const { query, chart } = usePatientTubes(patientId);
  const online = useConnection((connection) => connection.online);
  // The cache may be hours old, so a draw starts from a fresh answer, or from its failure.
  if (!chart || (online && !query.isFetchedAfterMount)) {
    return (
      <Screen
        title="Collect"
        top={!online && <OfflineNotice />}
        query={{ ...query, data: undefined }}
      />
    );
  }
  return <Draw key={patientId} chart={chart} wristband={wristband} />;
};

export default CollectScreen;
