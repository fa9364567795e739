import { MINUTE } from "@bedside/rules/time";
import { markAsAhead } from "./api";
import { useConnection } from "./connection";
import {
  activeInterventionsQuery,
  interventionsQuery,
  templatesQuery,
} from "./documentationService";
import { heldForPatientQuery } from "./feedService";
import { marQuery } from "./marService";
import { patientListQuery, patientQuery } from "./patientService";
import { queryClient } from "./queryClient";

/** Every write and push marks reads as stale, so this keeps a busy ward from refetching in a loop. */
export const AHEAD_REST = 2 * MINUTE;
const MAX_AGE = 15 * MINUTE;
// Leaves a browser's other connections for what the user is waiting on.
const LANES = 2;
// Someone on many units would otherwise make thousands of requests.
const MAX_PATIENTS = 100;

const needsFetching = ({ queryKey }) => {
  const state = queryClient.getQueryState(queryKey);
  const age = Date.now() - (state?.dataUpdatedAt ?? 0);
  return age >= (state?.isInvalidated ? AHEAD_REST : MAX_AGE);
};

/** Fetches what a clinician would need in a dead spot. Returns a function that stops it. */
export const fetchAhead = (listed, units) => {
  const patients = listed.slice(0, MAX_PATIENTS);
  const queue = [
    ...patients.flatMap(({ id }) => [patientQuery(id), marQuery(id)]),
    ...units.map(({ id }) => patientListQuery(id)),
    templatesQuery(),
    activeInterventionsQuery(),
    ...patients.flatMap(({ id }) => [
      heldForPatientQuery(id),
      interventionsQuery(id),
    ]),
  ];
  const work = async () => {
    while (queue.length > 0 && useConnection.getState().online) {
      const query = queue.shift();
      if (!needsFetching(query)) continue;
      await queryClient.prefetchQuery({
        ...query,
        queryFn: (context) => markAsAhead(() => query.queryFn(context)),
      });
    }
  };
  Array.from({ length: LANES }, work);
  return () => queue.splice(0);
};
