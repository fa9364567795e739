import { useEffect, useReducer, useRef } from "react";
import { useNavigation } from "@react-navigation/native";
import { measureOut } from "@bedside/rules/amounts";
import { dosesForPack } from "@bedside/rules/medPass";
import { isPackOf } from "@bedside/rules/packs";
import { failure } from "@bedside/rules/refusals";
import { SCAN_LIFETIME_SECONDS, sameCode } from "@bedside/rules/scannedText";
import { SECOND } from "@bedside/rules/time";
import { checkWristband } from "@bedside/rules/wristband";
import useWardClock from "../../hooks/useWardClock";
import { buzzAccepted } from "../../services/feedback";
import { serverNow } from "../../services/serverClock";
import { usableData } from "../common/QueryState";
import { drugAndAmount } from "../mar/doseWords";
import { passReducer, startPass } from "./passState";
import useDoseSubmit from "./useDoseSubmit";
import { FIXABLE_CHECKS, givingOf, verdictOn } from "./verdict";

// The pack that was just given is often still in front of the camera.
const PUT_DOWN_TIME = 3 * SECOND;

const targetOf = ({ order, dose }) => ({
  medOrderId: order.id,
  doseId: dose?.id,
});

const stepOf = (pass, { block, isAtBedside, unconfirmed }) => {
  if (unconfirmed) return "unconfirmed";
  if (block) return "blocked";
  if (!isAtBedside) return "wristband";
  if (pass.choices) return "choose";
  return pass.target ? (pass.panel ?? "confirm") : "pack";
};

/** The state of one patient's med pass, and all that its steps can do. */
const useMedPass = (params, query) => {
  const [pass, dispatch] = useReducer(passReducer, params, startPass);
  const act = (type, fields) => dispatch({ type, ...fields });
  const navigation = useNavigation();
  const clock = useWardClock();
  const mar = usableData(query);

  const readingProtocol = useRef(false);
  useEffect(
    () =>
      navigation.addListener("blur", () => {
        if (!readingProtocol.current) dispatch({ type: "patientLeft" });
        readingProtocol.current = false;
      }),
    [navigation],
  );

  const submit = useDoseSubmit(params.patientId, {
    onGiven: ({ summary }) => {
      buzzAccepted();
      act("given", { summary, at: serverNow() });
    },
    onRefused: (error, { isRepeat, summary }) => {
      act("refused");
      if (!isRepeat && FIXABLE_CHECKS.includes(error.check)) return;
      if (error.check === "patient") act("patientLeft");
      const unrecorded = isRepeat ? summary : undefined;
      act("blocked", {
        block: { failure: error, fromServer: true, endsDose: true, unrecorded },
      });
    },
  });

  const isAtBedside =
    Boolean(pass.wristband) &&
    clock.now - pass.wristband.at <= SCAN_LIFETIME_SECONDS * SECOND;
  const chosen = mar && pass.chosen && givingOf(mar, pass.chosen, clock);
  const giving = mar && pass.target && givingOf(mar, pass.target, clock);
  const verdict = giving && pass.wristband && verdictOn(giving, pass);
  const measure =
    verdict &&
    measureOut(
      verdict.body.givenAmount,
      giving.order.doseUnit,
      giving.order.medication,
    );
  // While a dose is being sent, the MAR may already show it as given.
  const blocker = isAtBedside && !submit.busy && verdict?.blocker;
  const block =
    pass.block ??
    (blocker && { failure: blocker, scan: pass.packs[0], endsDose: true });
  const step = stepOf(pass, {
    block,
    isAtBedside,
    unconfirmed: submit.unconfirmed,
  });

  const refuse = (found, scan) =>
    act("blocked", { block: { failure: found, scan } });

  const targetsFor = (chart, { code }) => {
    if (!chosen) return dosesForPack(chart, code, serverNow()).map(targetOf);
    return isPackOf(code, chosen.order.medication) ? [targetOf(chosen)] : [];
  };

  const scanHandlers = {
    wristband: (scan) => {
      const mismatch = checkWristband(mar.patient, {
        wristbandCode: scan.code,
      });
      if (mismatch) refuse(mismatch, scan);
      else act("wristbandScanned", { scan });
    },
    pack: async (scan) => {
      let targets = targetsFor(mar, scan);
      // The order may be newer than this phone's copy of the MAR.
      if (targets.length === 0 && !chosen)
        targets = targetsFor((await query.refetch()).data, scan);
      submit.reset();
      if (targets.length === 0) refuse(failure("medication"), scan);
      else act("packScanned", { scan, targets });
    },
    morePacks: (scan) => {
      const packs = [...pass.packs, scan];
      const found = verdictOn(giving, { ...pass, packs }).blocker;
      if (found) refuse(found, scan);
      else act("packAdded", { scan, isLast: packs.length >= measure.pieces });
    },
  };

  const isStillInView = (code) => {
    if (step === "wristband") return false;
    const { at, codes = [] } = pass.lastGiven ?? {};
    return (
      sameCode(code, mar.patient.wristbandCode) ||
      (codes.includes(code) && serverNow() - at < PUT_DOWN_TIME)
    );
  };

  return {
    ...{
      pass,
      act,
      step,
      mar,
      clock,
      chosen,
      giving,
      verdict,
      measure,
      block,
      submit,
      isStillInView,
    },
    onScan: scanHandlers[step],
    stayWithPatient: () => {
      readingProtocol.current = true;
    },
    record: () =>
      submit.send({
        medOrderId: giving.order.id,
        body: verdictOn(giving, pass).body,
        summary: drugAndAmount(giving.order, verdict.body.givenAmount),
      }),
  };
};

export default useMedPass;
