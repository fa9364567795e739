import AppText from "../common/AppText";
import { drugAndAmount } from "../mar/doseWords";

/** The drug, an amount of it, and how to measure that out. */
const DoseHeading = ({ order, amount, measure }) => (
  <>
    <AppText variant="title">{drugAndAmount(order, amount)}</AppText>
    <AppText variant="secondary">
      {measure
        ? `Give ${measure.text}, ${order.route}`
        : `Route: ${order.route} · Pack: ${order.medication.strength}`}
    </AppText>
  </>
);

export default DoseHeading;
