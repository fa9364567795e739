import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import {
  alertSettingsQuery,
  saveAlertSettings,
} from "../../services/alertService";
import Card from "../common/Card";
import CheckField from "../common/CheckField";
import ErrorNotice from "../common/ErrorNotice";
import QueryState from "../common/QueryState";
import Section from "../common/Section";
import LineStatus from "./LineStatus";
import { queryClient } from "../../services/queryClient";

const KIND_LABELS = {
  order: "New orders",
  med: "New medications",
  task: "Tasks",
  result: "Other results",
};

const NotificationSettings = () => {
  const query = useRead(alertSettingsQuery);
  const save = useWrite(saveAlertSettings, {
    onDone: (saved) =>
      queryClient.setQueryData(alertSettingsQuery.queryKey, saved),
  });
  const setSounding = (quietKinds, kind, sounding) => {
    const others = quietKinds.filter((other) => other !== kind);
    save.run({ quietKinds: sounding ? others : [...others, kind] });
  };
  return (
    <Section title="Notifications">
      <LineStatus />
      <QueryState query={query}>
        {({ quietKinds }) => (
          <Card>
            <CheckField label="Critical results (always on)" value disabled />
            {Object.entries(KIND_LABELS).map(([kind, label]) => (
              <CheckField
                key={kind}
                label={label}
                value={!quietKinds.includes(kind)}
                disabled={save.busy}
                onChange={(on) => setSounding(quietKinds, kind, on)}
              />
            ))}
            <ErrorNotice error={save.error} />
          </Card>
        )}
      </QueryState>
    </Section>
  );
};

export default NotificationSettings;
