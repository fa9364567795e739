import { CONNECTION_NEEDED, useConnection } from "../../services/connection";
import Notice from "../common/Notice";
import Screen from "../common/Screen";

const ICONS = ["person", "medkit", "clipboard", "checkmark-done"];

/** The frame that every step of the flow shares. `stage` counts from 0. */
const StepScreen = ({ flow, stage, top, footer, children, ...props }) => {
  const online = useConnection((connection) => connection.online);
  const isWaiting = !online && flow.step !== "unconfirmed";
  return (
    <Screen
      patient={flow.mar.patient}
      progress={{ icons: ICONS, current: stage }}
      top={!isWaiting && top}
      footer={
        isWaiting ? (
          <>
            <Notice
              tone="warning"
              icon="cloud-offline"
              text={CONNECTION_NEEDED}
            />
            {footer}
          </>
        ) : (
          footer
        )
      }
      {...props}
    >
      {children}
    </Screen>
  );
};

export default StepScreen;
