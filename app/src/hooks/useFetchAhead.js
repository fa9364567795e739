import { useEffect } from "react";
import { useQuery } from "@tanstack/react-query";
import { AHEAD_REST, fetchAhead } from "../services/fetchAhead";
import { patientListQuery } from "../services/patientService";
import { useSession } from "../services/session";

/** Keeps a clinician's own patients in the cache, each time their list is read again. */
const useFetchAhead = () => {
  const { token, me } = useSession();
  const enabled = Boolean(token) && me.user.role === "clinician";
  const { data, dataUpdatedAt } = useQuery({ ...patientListQuery(), enabled });
  useEffect(() => {
    if (!enabled || !data) return;
    const start = () => fetchAhead(data.items, me.units);
    let cancel = start();
    // Once more, for whatever changed while it was resting.
    const timer = setTimeout(() => (cancel = start()), AHEAD_REST);
    return () => {
      cancel();
      clearTimeout(timer);
    };
  }, [enabled, data, dataUpdatedAt, me.units]);
};

export default useFetchAhead;
