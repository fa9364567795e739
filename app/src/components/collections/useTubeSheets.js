import { useState } from "react";
import DrawNotes from "./DrawNotes";
import NotCollectedSheet from "./NotCollectedSheet";
import RedrawSheet from "./RedrawSheet";
import Sheet from "../common/Sheet";

const NotesSheet = ({ tube, onClose }) => (
  <Sheet title="Draw notes" onClose={onClose}>
    <DrawNotes tubes={[tube]} />
  </Sheet>
);

/** The sheets that act on a patient's tubes. The screen draws `open`, so it outlasts a step. */
const useTubeSheets = (patient) => {
  const [shown, setShown] = useState(null);
  return {
    notCollected: (tubes, ticked) =>
      setShown({ Panel: NotCollectedSheet, tubes, ticked }),
    redraw: (tube) => setShown({ Panel: RedrawSheet, tube }),
    notes: (tube) => setShown({ Panel: NotesSheet, tube }),
    open: shown && patient && (
      <shown.Panel
        {...shown}
        patient={patient}
        onClose={() => setShown(null)}
      />
    ),
  };
};

export default useTubeSheets;
