import { openScreen } from "../../navigation/navigationRef";
import { useAlertLine } from "../../services/alertLine";
import { HEARS_IN_BACKGROUND } from "../../services/push/notifier";
import { NOT_RECEIVING } from "../../services/push/wording";
import BannerStrip from "./BannerStrip";

const openSettings = () => openScreen("AlertSettings");

const problemOf = ({ line, allowed, toldOfLimits }) => {
  if (line === "down") return "down";
  if (!allowed) return "denied";
  return HEARS_IN_BACKGROUND || toldOfLimits ? null : "limited";
};

const warning = (detail) => ({
  look: "warning",
  icon: "notifications-off",
  title: NOT_RECEIVING,
  detail,
});

const STRIPS = {
  down: warning("Check the Wi-Fi. Trying again…"),
  denied: warning("Turn on notifications"),
  limited: {
    look: "info",
    icon: "phone-portrait",
    title: "Alerts arrive only while Bedside is on screen",
    detail: "You can keep the screen awake",
  },
};

const LineStrip = () => {
  const problem = useAlertLine(problemOf);
  return problem && <BannerStrip {...STRIPS[problem]} onPress={openSettings} />;
};

export default LineStrip;
