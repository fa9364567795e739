import { usableData } from "../components/common/QueryState";
import { patientQuery } from "../services/patientService";
import useRead from "./useRead";

/** The patient for a screen's banner. */
const usePatient = (patientId) => usableData(useRead(patientQuery(patientId)));

export default usePatient;
