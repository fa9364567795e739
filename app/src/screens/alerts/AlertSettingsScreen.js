import { useEffect } from "react";
import NotificationSettings from "../../components/alerts/NotificationSettings";
import Screen from "../../components/common/Screen";
import { useAlertLine } from "../../services/alertLine";

const AlertSettingsScreen = () => {
  useEffect(() => useAlertLine.setState({ toldOfLimits: true }), []);
  return (
    <Screen title="Receiving alerts">
      <NotificationSettings />
    </Screen>
  );
};

export default AlertSettingsScreen;
