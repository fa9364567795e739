import AppText from "../common/AppText";
import DoseCard from "../mar/DoseCard";
import StepScreen from "./StepScreen";
import { givingOf } from "./verdict";

const ChooseStep = ({ flow }) => {
  const { mar, pass, clock, act } = flow;
  return (
    <StepScreen
      flow={flow}
      title="Choose the dose"
      stage={1}
      onBack={() => act("putDown")}
    >
      <AppText>
        This pack matches more than one dose. Which are you giving?
      </AppText>
      {pass.choices.map((target) => (
        <DoseCard
          key={target.doseId ?? target.medOrderId}
          {...givingOf(mar, target, clock)}
          onPress={() => act("doseChosen", { target })}
        />
      ))}
    </StepScreen>
  );
};

export default ChooseStep;
