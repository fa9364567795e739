import { useMemo } from "react";
import { tubesInOrder } from "@bedside/rules/orderOfDraw";
import { tubeFinder } from "@bedside/rules/tubes";
import useRead from "../../hooks/useRead";
import { patientSpecimensQuery } from "../../services/specimenService";
import { usableData } from "../common/QueryState";

/** `chart` is `{patient, catalogue, tubeOf, tubes}` once read, with the tubes in order of draw. */
const usePatientTubes = (patientId) => {
  const query = useRead(patientSpecimensQuery(patientId), { staleTime: 0 });
  const data = usableData(query);
  const chart = useMemo(() => {
    if (!data) return null;
    const tubeOf = tubeFinder(data.catalogue);
    return { ...data, tubeOf, tubes: tubesInOrder(data.specimens, tubeOf) };
  }, [data]);
  return { query, chart };
};

export default usePatientTubes;
