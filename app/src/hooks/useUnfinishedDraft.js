import { useEffect, useState } from "react";
import { newDraft } from "../services/draftQueue";
import { markOpen, useDrafts } from "../services/draftStore";
import { randomId } from "../utils/randomId";

/**
 * Keeps a half-filled form, given as the request for `submitOrQueue`, or null when nothing is
 * typed. If the app dies or someone else signs in, its author finds it among their unsent drafts.
 */
const useUnfinishedDraft = (request) => {
  const [id] = useState(randomId);
  const [shelf] = useState(() => useDrafts.getState().shelf);
  const typed = JSON.stringify(request);

  useEffect(() => {
    const kept = JSON.parse(typed);
    // The form itself still holds what storage had no room for.
    (kept
      ? shelf.keep(newDraft(kept, "unfinished", id))
      : shelf.drop(id)
    ).catch(() => {});
  }, [id, shelf, typed]);

  useEffect(() => {
    markOpen(id, true);
    return () => {
      const leftByAuthor = useDrafts.getState().shelf === shelf;
      if (leftByAuthor) shelf.drop(id).finally(() => markOpen(id, false));
    };
  }, [id, shelf]);
};

export default useUnfinishedDraft;
