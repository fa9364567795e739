import { useEffect, useRef } from "react";
import {
  COLLECTION_CHECKS,
  collectionCautions,
} from "@bedside/rules/collectionChecks";
import { drawnTubeForm } from "@bedside/rules/forms/collection";
import useSchemaForm from "../../hooks/useSchemaForm";
import { CONNECTION_NEEDED, useConnection } from "../../services/connection";
import { collectSpecimen } from "../../services/specimenService";
import Button from "../common/Button";
import Card from "../common/Card";
import CautionPanel from "../common/CautionPanel";
import ErrorNotice from "../common/ErrorNotice";
import FormField from "../common/FormField";
import Notice from "../common/Notice";
import Screen from "../common/Screen";
import TubeSummary from "./TubeSummary";

const withNote = drawnTubeForm.refine(({ note }) => note, {
  path: ["note"],
  error: "Say why you are going ahead.",
});

const cautionsFor = (facts, typedVolume) => {
  const { data } = drawnTubeForm.shape.volumeMl.safeParse(typedVolume);
  const volumeMl = data > 0 ? data : facts.tube.volumeMl;
  return collectionCautions(facts, { volumeMl });
};

/** Filled in from the order, so that a routine tube takes one tap. */
const ConfirmTubeStep = ({ draw, frame }) => {
  const { tube, facts, catalogue, typed } = draw;
  const online = useConnection((connection) => connection.online);
  // A retry repeats its scans to the second, so that the server knows it for the same request.
  const unconfirmedScans = useRef(null);

  const send = async (entry) => {
    const scans = unconfirmedScans.current ?? draw.scans();
    const shown = cautionsFor(facts, entry.volumeMl);
    try {
      return await collectSpecimen(tube.id, {
        ...scans,
        ...entry,
        acceptCautions: shown.map(({ caution }) => caution),
      });
    } catch (error) {
      unconfirmedScans.current = error.unconfirmed ? scans : null;
      if (COLLECTION_CHECKS.includes(error.check)) {
        draw.refuse({ ...error, message: error.message, entry });
      }
      throw error;
    }
  };

  const form = useSchemaForm({
    schema: {
      safeParse: (values) =>
        (cautionsFor(facts, values.volumeMl).length > 0
          ? withNote
          : drawnTubeForm
        ).safeParse(values),
    },
    defaultValues: {
      tubeType: tube.type.name,
      volumeMl: tube.volumeMl,
      ...typed.get(tube.labelCode),
      ...draw.entry,
    },
    send,
    onDone: draw.collected,
  });
  const { control } = form;
  const values = form.watch();
  useEffect(() => {
    typed.set(tube.labelCode, values);
  });
  const cautions = cautionsFor(facts, values.volumeMl);
  const names = new Set([tube.type, ...catalogue].map(({ name }) => name));

  return (
    <Screen
      {...frame}
      title="Confirm tube"
      onBack={draw.dropLabel}
      footer={
        <>
          <ErrorNotice
            error={online ? form.error : { message: CONNECTION_NEEDED }}
          />
          <Button
            title={
              cautions.length > 0
                ? "Accept and mark collected"
                : "Mark collected"
            }
            icon="checkmark"
            disabled={!online}
            onPress={form.submit}
          />
        </>
      }
    >
      <Notice tone="success" text="Wristband and label match." />
      <Card>
        <TubeSummary tube={tube} showDue />
      </Card>
      <FormField
        control={control}
        name="tubeType"
        label="Tube type"
        type="picker"
        options={[...names]}
        required
      />
      <FormField
        control={control}
        name="volumeMl"
        label="Volume drawn"
        type="number"
        suffix="mL"
        selectTextOnFocus
        required
      />
      <CautionPanel cautions={cautions} />
      {cautions.length > 0 && (
        <FormField control={control} name="note" label="Note" required />
      )}
    </Screen>
  );
};

export default ConfirmTubeStep;
