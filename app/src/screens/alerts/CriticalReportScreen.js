import Report from "../../components/admin/Report";
import ResponseChart, {
  secondsText,
} from "../../components/alerts/ResponseChart";
import LinkCard from "../../components/common/LinkCard";
import { openScreen } from "../../navigation/navigationRef";

const stepsText = (row) =>
  [
    ["reached", row.secondsToReach],
    ["taken", row.secondsToTake],
    ["closed", row.secondsToClose],
  ]
    .map(([step, seconds]) =>
      seconds === null ? `not ${step}` : `${step} in ${secondsText(seconds)}`,
    )
    .join(", ");

const CriticalReportScreen = () => (
  <Report
    name="critical-results"
    title="Critical result times"
    summary={({ rows, times }) =>
      rows.length > 0 && <ResponseChart times={times} />
    }
    renderRow={(row) => (
      <LinkCard
        title={`${row.test} · ${row.unit}`}
        detail={`${row.raised}, ${row.status}\n${stepsText(row)}`}
        onPress={() => openScreen("CriticalResult", { resultId: row.id })}
      />
    )}
  />
);

export default CriticalReportScreen;
