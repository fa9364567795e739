import { useEffect } from "react";
import { AccessibilityInfo } from "react-native";

/** Speaks a message as it appears. On the web, `role="alert"` does that. */
const useAnnouncement = (message) => {
  useEffect(() => {
    if (message) AccessibilityInfo.announceForAccessibility(message);
  }, [message]);
};

export default useAnnouncement;
