import { useRef, useState } from "react";
import { DRAW_REMARKS, DRAW_SITES } from "@bedside/rules/forms/collection";
import useWrite from "../../hooks/useWrite";
import { setDrawNotes } from "../../services/specimenService";
import { wordOptions } from "../../utils/options";
import ChipsField from "../common/ChipsField";
import ErrorNotice from "../common/ErrorNotice";

const OPTIONS = wordOptions([...DRAW_REMARKS, ...DRAW_SITES]);

const withOneSite = (notes) => {
  const site = notes.findLast((note) => DRAW_SITES.includes(note));
  return notes.filter((note) => note === site || !DRAW_SITES.includes(note));
};

/** Each tap saves the notes on all of `tubes`. A failed save puts the chips back. */
const DrawNotes = ({ tubes }) => {
  const [notes, setNotes] = useState(tubes[0].drawNotes);
  const saved = useRef(notes);
  const queue = useRef(Promise.resolve());
  const save = useWrite((drawNotes) =>
    setDrawNotes(tubes[0].patientId, {
      specimenIds: tubes.map(({ id }) => id),
      drawNotes,
    }),
  );

  const change = (chosen) => {
    const wanted = withOneSite(chosen);
    setNotes(wanted);
    // One at a time, so that quick taps reach the server in order.
    queue.current = queue.current.then(async () => {
      if (await save.run(wanted)) saved.current = wanted;
      setNotes((shown) => (shown === wanted ? saved.current : shown));
    });
  };

  return (
    <>
      <ChipsField
        multiple
        label="Notes for the results (optional)"
        options={OPTIONS}
        value={notes}
        onChange={change}
      />
      <ErrorNotice error={save.error} />
    </>
  );
};

export default DrawNotes;
