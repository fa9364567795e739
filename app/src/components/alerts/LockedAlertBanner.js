import { useAlertLine } from "../../services/alertLine";
import { NOT_RECEIVING } from "../../services/push/wording";
import BannerStrip from "./BannerStrip";
import UnnamedCriticalStrip from "./UnnamedCriticalStrip";

/** For the lock screen, so it names no patient. Tapping it opens the result after sign-in. */
const LockedAlertBanner = () => {
  const { ringing, line } = useAlertLine();
  if (ringing.length > 0) {
    return (
      <UnnamedCriticalStrip
        detail="Sign in to see it"
        onPress={() => useAlertLine.setState({ tappedId: ringing[0] })}
      />
    );
  }
  return line === "down" ? (
    <BannerStrip
      look="warning"
      icon="notifications-off"
      title={NOT_RECEIVING}
      detail="Check the Wi-Fi, then sign in"
    />
  ) : null;
};

export default LockedAlertBanner;
