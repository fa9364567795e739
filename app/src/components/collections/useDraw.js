import { useFocusEffect } from "@react-navigation/native";
import { useMutation, useQueryClient } from "@tanstack/react-query";
import { useCallback, useEffect, useReducer, useRef, useState } from "react";
import { collectionFailures } from "@bedside/rules/collectionChecks";
import { planDraw } from "@bedside/rules/orderOfDraw";
import { SCAN_LIFETIME_SECONDS, sameCode } from "@bedside/rules/scannedText";
import { SECOND, ms } from "@bedside/rules/time";
import { checkWristband } from "@bedside/rules/wristband";
import useWardClock from "../../hooks/useWardClock";
import { serverNow } from "../../services/serverClock";
import {
  checkScans,
  endVisit,
  patientSpecimensQuery,
  startVisit,
} from "../../services/specimenService";
import { scanEvidence } from "../../utils/scanEvidence";
import { NEW_DRAW, drawReducer } from "./drawState";

const NEAR_MISS_RETRIES = 8;
const STILL_IN_VIEW = 3 * SECOND;

const scansBody = (wristband, label) => ({
  wristbandCode: wristband.code,
  labelCode: label?.code,
  ...scanEvidence({ wristbandCode: wristband, labelCode: label }),
});

// Later than anything on record, so that no clock difference pulls in an earlier visit.
const startOfVisit = (tubes) =>
  Math.max(0, ...tubes.map(({ recordedAt }) => ms(recordedAt ?? 0))) + 1;

const stepOf = ({ refusal, label }, tube) => {
  if (refusal) return "refused";
  if (!tube) return "finished";
  return label ? "confirm" : "scan";
};

/** One visit to a bedside: its state, the verdict on each scan, and what the steps can do. */
const useDraw = (chart, arrivalScan) => {
  const { patient, tubes, tubeOf } = chart;
  const client = useQueryClient();
  const { now, timeZone } = useWardClock();
  const [tubesAtStart] = useState(tubes);
  const [state, dispatch] = useReducer(drawReducer, NEW_DRAW);
  const visiting = useRef(false);
  // By label code. An interruption must not turn a short draw back into a full one.
  const [typed] = useState(() => new Map());

  const plan = planDraw(tubes, startOfVisit(tubesAtStart), now);
  const chosen = tubes.find(({ labelCode }) => labelCode === state.chosen);
  // A scanned tube stays in hand even if it is cancelled meanwhile, so that its refusal is seen.
  const tube =
    state.label || chosen?.status === "pending" ? chosen : plan.waiting[0];
  const facts = { patient, tube, tubeOf, now, timeZone };

  const refuse = (refusal) => dispatch({ type: "refused", refusal });

  // The server keeps a near miss only if it refuses the scan itself. It may also know more.
  const nearMiss = useMutation({
    mutationFn: (attempt) => attempt(),
    retry: (count, error) =>
      Boolean(error.unconfirmed) && count < NEAR_MISS_RETRIES,
    onError: (verdict, attempt) =>
      dispatch({ type: "explained", attempt, verdict }),
    onSettled: () => {
      client.invalidateQueries({ queryKey: ["specimens", patient.id] });
    },
  });
  const refuseScan = (failed, attempt, more) => {
    refuse({ ...failed, ...more, attempt });
    nearMiss.mutate(attempt);
  };

  const scanWristband = (wristband) => {
    const body = scansBody(wristband);
    const arrive = () => startVisit(patient.id, body);
    const failed = checkWristband(patient, body);
    if (failed) return refuseScan(failed, arrive);
    dispatch({ type: "wristbandAccepted", wristband });
    visiting.current = true;
    arrive().catch((error) => error.check && refuse(error));
  };

  const takeLabel = (label, { labelCode }) =>
    dispatch({ type: "labelAccepted", label, labelCode });

  const scanLabel = (label) => {
    const labelOwner = tubes.find(({ labelCode }) =>
      sameCode(label.code, labelCode),
    );
    // The label of a finished tube is judged as that tube, to say what became of it.
    const finished =
      labelOwner && labelOwner.status !== "pending" && !labelOwner.replacedAt;
    const judged = finished || !tube ? labelOwner : tube;
    const body = scansBody(state.wristband, label);
    const [failed] = collectionFailures(
      { ...facts, tube: judged, labelOwner },
      body,
    );
    if (!failed) return takeLabel(label, judged);
    refuseScan(failed, () => checkScans(judged.id, body), {
      label,
      labelOwner,
    });
  };

  const scan = (read) => {
    if (!state.wristband) return scanWristband(read);
    const recent = (at) => read.at - at < STILL_IN_VIEW;
    if (sameCode(read.code, patient.wristbandCode)) {
      return recent(state.wristband.at) || scanWristband(read);
    }
    const { justDrawn } = state;
    const lingering =
      justDrawn && recent(justDrawn.at) && sameCode(read.code, justDrawn.code);
    if (!lingering) scanLabel(read);
  };

  const collected = ({ labelCode, ...saved }) => {
    const { status, recordedAt, collectedAt, collectedBy } = saved;
    const outcome = { status, recordedAt, collectedAt, collectedBy };
    client.setQueryData(patientSpecimensQuery(patient.id).queryKey, (data) => ({
      ...data,
      specimens: data.specimens.map((test) =>
        test.labelCode === labelCode && test.status === "pending"
          ? { ...test, ...outcome }
          : test,
      ),
    }));
    const justDrawn = { code: labelCode, at: serverNow() };
    dispatch({ type: "collected", justDrawn });
  };

  const arrival = useRef(arrivalScan);
  useEffect(() => {
    if (arrival.current) scanWristband(arrival.current);
    arrival.current = null;
  });

  const leave = useCallback(() => {
    dispatch({ type: "leftPatient" });
    // If this is lost, the visit lapses on the server by itself.
    if (visiting.current) endVisit(patient.id).catch(() => {});
    visiting.current = false;
  }, [patient.id]);
  useFocusEffect(useCallback(() => leave, [leave]));

  const expired = now - state.wristband?.at > SCAN_LIFETIME_SECONDS * SECOND;
  useEffect(() => {
    if (expired) leave();
  }, [expired, leave]);

  return {
    ...{ ...state, ...chart, plan, tube, facts, typed },
    cancelled: tubes.filter(
      ({ status, labelCode }) =>
        status === "cancelled" &&
        tubesAtStart.some(
          (was) => was.labelCode === labelCode && was.status === "pending",
        ),
    ),
    step: stepOf(state, tube),
    scans: () => scansBody(state.wristband, state.label),
    ...{ scan, takeLabel, collected, refuse },
    choose: ({ labelCode }) => dispatch({ type: "tubeChosen", labelCode }),
    dropLabel: () => dispatch({ type: "labelDropped" }),
    resume: () => dispatch({ type: "resumed" }),
  };
};

export default useDraw;
