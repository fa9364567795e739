import { activeInterventionsQuery } from "../services/documentationService";
import useRead from "./useRead";

/** Says whether a template is active for a patient: true, false, or undefined while unknown. */
const useActiveTemplate = (template) => {
  const active = useRead(activeInterventionsQuery()).data?.items;
  return (patient) =>
    template &&
    active?.some(
      ({ patientId, templateId }) =>
        patientId === patient.id && templateId === template.id,
    );
};

export default useActiveTemplate;
