import { ageText, dateText } from "@bedside/rules/time";
import useWardClock from "../../hooks/useWardClock";
import { useCodeEntry } from "../scanner/codeEntry";
import AppText from "./AppText";

const SEX_LABELS = { female: "F", male: "M", other: "(sex other)" };

/** "72 F · born 14 Mar 1954 · MRN 204817". */
const PatientDetails = ({ patient, withMrn }) => {
  const { today } = useWardClock();
  // A wristband often holds the MRN, which must not be there to copy.
  const typingCode = useCodeEntry((entry) => entry.open);
  const parts = [
    `${ageText(patient.dob, today)} ${SEX_LABELS[patient.sex] ?? "(sex unknown)"}`,
    `born ${dateText(patient.dob)}`,
    withMrn && `MRN ${typingCode ? "hidden" : patient.mrn}`,
  ];
  return (
    <AppText variant="secondary">{parts.filter(Boolean).join(" · ")}</AppText>
  );
};

export default PatientDetails;
