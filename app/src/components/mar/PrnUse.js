import { amountText } from "@bedside/rules/amounts";
import { dayTotalText, lastDoseOf } from "@bedside/rules/doseHistory";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";

/** A PRN's last dose, and the day's total of its drug under any order. */
const PrnUse = ({ mar, order }) => {
  const { now, timeText } = useWardClock();
  const last = lastDoseOf(mar, order);
  return (
    <>
      <AppText variant="label">
        Last dose:{" "}
        {last
          ? `${amountText(last.givenAmount, order.doseUnit)}, ${timeText(last.givenAt)}`
          : "None"}
      </AppText>
      <AppText variant="label">
        Total in 24 hours: {dayTotalText(mar, order, now)}
      </AppText>
    </>
  );
};

export default PrnUse;
