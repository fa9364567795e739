import useWrite from "../../hooks/useWrite";
import { findPatientByWristband } from "../../services/patientService";

/** `run(scan)` starts the draw of whoever wears the wristband, through `open(screen, params)`. */
const useNextPatient = (open) =>
  useWrite(({ code }) => findPatientByWristband(code), {
    onDone: ({ id }, wristband) =>
      open("Collect", { patientId: id, wristband }),
  });

export default useNextPatient;
