import MoreButton from "../../components/admin/MoreButton";
import usePages from "../../components/admin/usePages";
import AlertCard from "../../components/alerts/AlertCard";
import EmptyState from "../../components/common/EmptyState";
import ErrorNotice from "../../components/common/ErrorNotice";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import {
  alertFeedQuery,
  alertSummaryQuery,
  markAllAlertsRead,
} from "../../services/alertService";

const AlertsScreen = () => {
  const feed = usePages(alertFeedQuery);
  const { pinned = [], unread } = useRead(alertSummaryQuery).data ?? {};
  const readAll = useWrite(markAllAlertsRead);
  const isPinned = ({ id }) => pinned.some((alert) => alert.id === id);
  return (
    <Screen
      title="Alerts"
      action={
        unread > 0 && {
          icon: "checkmark-done",
          label: "Mark all read",
          onPress: () => readAll.run(),
        }
      }
      query={feed}
      scroll={false}
    >
      {(alerts) => (
        <ItemList
          items={[...pinned, ...alerts.filter((alert) => !isPinned(alert))]}
          renderItem={(alert) => <AlertCard alert={alert} />}
          header={readAll.error && <ErrorNotice error={readAll.error} />}
          empty={
            <EmptyState
              icon="notifications-outline"
              text="No alerts. New results, orders and tasks will appear here."
            />
          }
          ListFooterComponent={<MoreButton query={feed} />}
        />
      )}
    </Screen>
  );
};

export default AlertsScreen;
