import { useEffect, useState } from "react";
import { closeDose, openDose } from "../../services/marService";

// One at a time, so that putting a dose down never overtakes picking it up again.
let queue = Promise.resolve();
const inTurn = (send) => (queue = queue.then(send).catch(() => null));

/**
 * Tells the server that this dose is in hand. Returns the colleagues who also have it open:
 * undefined until the server answers, and null if it did not.
 */
const useOpenDose = (medOrderId, doseId) => {
  const [openBy, setOpenBy] = useState();
  useEffect(() => {
    if (!medOrderId) return undefined;
    let isInHand = true;
    inTurn(() => openDose(medOrderId, doseId)).then((answer) => {
      if (isInHand) setOpenBy(answer?.openBy ?? null);
    });
    return () => {
      isInHand = false;
      setOpenBy(undefined);
      inTurn(() => closeDose(medOrderId));
    };
  }, [medOrderId, doseId]);
  return openBy;
};

export default useOpenDose;
