import { useState } from "react";
import useRead from "../../hooks/useRead";
import useWardClock from "../../hooks/useWardClock";
import useWrite from "../../hooks/useWrite";
import { exportReport, reportQuery } from "../../services/reportService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import ErrorNotice from "../common/ErrorNotice";
import FilterTabs from "../common/FilterTabs";
import ItemList from "../common/ItemList";
import Screen from "../common/Screen";
import ReportRow from "./ReportRow";

const PERIODS = [
  { value: 1, label: "24 hours" },
  { value: 7, label: "7 days" },
  { value: 30, label: "30 days" },
  { value: 365, label: "Year" },
];

/**
 * The whole screen of `GET /reports/<name>`: a period, the rows and the CSV export.
 * `summary(report)` goes above the rows, and `renderRow(row, report)` replaces their plain cards.
 */
const Report = ({ name, title, summary, renderRow }) => {
  const [days, setDays] = useState(30);
  const query = useRead(reportQuery(name, days));
  const { timeText } = useWardClock();
  const save = useWrite((report) => exportReport(name, report));
  return (
    <Screen
      title={title}
      top={<FilterTabs options={PERIODS} value={days} onChange={setDays} />}
      query={query}
      scroll={false}
      footer={(report) => (
        <>
          <ErrorNotice error={save.error} />
          <Button
            title="Export CSV"
            icon="download-outline"
            onPress={() => save.run(report)}
          />
        </>
      )}
    >
      {(report) => (
        <ItemList
          tabIndex={0}
          items={report.rows}
          keyExtractor={(row, index) => String(index)}
          header={
            <>
              <AppText variant="secondary">
                Since {timeText(report.from)}, as of {timeText(report.to)}
              </AppText>
              {summary?.(report)}
            </>
          }
          empty={
            <EmptyState
              icon="stats-chart-outline"
              text="Nothing was recorded in this period."
            />
          }
          renderItem={(row) =>
            renderRow?.(row, report) ?? (
              <ReportRow columns={report.columns} row={row} />
            )
          }
        />
      )}
    </Screen>
  );
};

export default Report;
