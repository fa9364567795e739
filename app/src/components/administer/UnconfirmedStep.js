import { NOT_CONFIRMED } from "../../services/unconfirmedDoses";
import Button from "../common/Button";
import Card from "../common/Card";
import Detail from "../common/Detail";
import RefusalPanel from "../common/RefusalPanel";
import StepScreen from "./StepScreen";

const UnconfirmedStep = ({ flow }) => (
  <StepScreen
    flow={flow}
    title="Confirm dose"
    stage={2}
    footer={<Button title="Check again" onPress={flow.submit.retry} />}
  >
    <RefusalPanel
      icon="help-circle"
      message={NOT_CONFIRMED}
      advice="The server did not answer. This screen keeps asking, and cannot record the dose twice."
    />
    <Card>
      <Detail label="Waiting for" value={flow.submit.unconfirmed.summary} />
    </Card>
  </StepScreen>
);

export default UnconfirmedStep;
