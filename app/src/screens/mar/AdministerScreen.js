import BlockedStep from "../../components/administer/BlockedStep";
import ChooseStep from "../../components/administer/ChooseStep";
import ConfirmStep from "../../components/administer/ConfirmStep";
import CosignStep from "../../components/administer/CosignStep";
import ScanStep from "../../components/administer/ScanStep";
import UnconfirmedStep from "../../components/administer/UnconfirmedStep";
import useMedPass from "../../components/administer/useMedPass";
import useOpenDose from "../../components/administer/useOpenDose";
import Screen from "../../components/common/Screen";
import useRead from "../../hooks/useRead";
import { marQuery } from "../../services/marService";

const STEPS = {
  wristband: ScanStep,
  pack: ScanStep,
  morePacks: ScanStep,
  choose: ChooseStep,
  confirm: ConfirmStep,
  cosign: CosignStep,
  blocked: BlockedStep,
  unconfirmed: UnconfirmedStep,
};

/** A med pass for one patient. Params: `{patientId, doseId?, medOrderId?, wristband?}`. */
const AdministerScreen = ({ navigation, route: { params } }) => {
  const query = useRead(marQuery(params.patientId));
  const flow = useMedPass(params, query);
  const inHand = flow.block?.endsDose ? null : flow.pass.target;
  const openBy = useOpenDose(inHand?.medOrderId, inHand?.doseId);

  const backToMar = () => {
    if (navigation.getState().routes.at(-2)?.name === "Mar")
      navigation.goBack();
    else navigation.replace("Mar", { patientId: params.patientId });
  };

  if (!flow.mar) return <Screen title="Scan to administer" query={query} />;
  const Step = STEPS[flow.step];
  return <Step flow={flow} openBy={openBy} onLeave={backToMar} />;
};

export default AdministerScreen;
