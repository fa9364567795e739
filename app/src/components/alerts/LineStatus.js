import { useQuery } from "@tanstack/react-query";
import { checkPermission, useAlertLine } from "../../services/alertLine";
import {
  HEARS_IN_BACKGROUND,
  PERMISSION_ADVICE,
  batterySavingIsOn,
  fixPermission,
  openBatterySettings,
} from "../../services/push/notifier";
import { NOT_RECEIVING } from "../../services/push/wording";
import AppText from "../common/AppText";
import Button from "../common/Button";
import CheckField from "../common/CheckField";
import Notice from "../common/Notice";

const batteryQuery = { queryKey: ["battery"], queryFn: batterySavingIsOn };

/** Whether this phone will make a noise, and what to do if it will not. */
const LineStatus = () => {
  const { line, allowed, keepAwake } = useAlertLine();
  const { data: savingBattery } = useQuery(batteryQuery);
  return (
    <>
      {line === "up" && allowed && (
        <Notice tone="success" text="This device is receiving alerts" />
      )}
      {line === "down" && (
        <Notice tone="warning" text={NOT_RECEIVING}>
          <AppText>
            The server cannot be reached. Check the Wi-Fi: Bedside keeps trying,
            and will catch up. If this lasts, tell the nurse in charge.
          </AppText>
        </Notice>
      )}
      {!allowed && (
        <Notice tone="warning" text={NOT_RECEIVING}>
          <AppText>{PERMISSION_ADVICE}</AppText>
          <Button
            title="Turn on notifications"
            variant="outline"
            onPress={() => fixPermission().then(checkPermission)}
          />
        </Notice>
      )}
      {savingBattery && (
        <Notice text="Battery saving can stop alerts while the screen is off">
          <Button
            title="Exempt Bedside"
            variant="outline"
            onPress={openBatterySettings}
          />
        </Notice>
      )}
      {!HEARS_IN_BACKGROUND && (
        <>
          <Notice text="This iPhone or iPad cannot be woken by an alert">
            <AppText>
              With the screen off or another app in front, you count as not
              reached, and a critical result goes on to someone else.
            </AppText>
          </Notice>
          <CheckField
            label="Keep the screen awake"
            value={keepAwake}
            onChange={(on) =>
              useAlertLine.setState({ keepAwake: on, toldOfLimits: true })
            }
          />
        </>
      )}
    </>
  );
};

export default LineStatus;
