import { space } from "../../constant/theme";
import AppText from "../common/AppText";
import Row from "../common/Row";
import TubeIcon from "./TubeIcon";

/** Each type of tube, drawn and named, with how many where there is more than one. */
const TubeCounts = ({ counts }) => (
  <Row wrap gap={space.m}>
    {counts.map(({ type, count }, index) => (
      // By position, so that a recycled card reuses its views.
      <Row key={index} gap={6}>
        <TubeIcon type={type} height={22} />
        <AppText variant="label">
          {count > 1 ? `${type.name} × ${count}` : type.name}
        </AppText>
      </Row>
    ))}
  </Row>
);

export default TubeCounts;
