import useWardClock from "../../hooks/useWardClock";
import { capitalise } from "../../utils/options";
import { keyWords } from "../../utils/valueText";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { deedText } from "./auditWords";
import useValueText from "./useValueText";

const LABELS = {
  authSubject: "Sign-in name",
  canCosign: "May co-sign",
  displayName: "Name",
  dob: "Date of birth",
  mrn: "MRN",
  pdfFileId: "PDF",
  resusStatus: "Resuscitation status",
  route: "Request",
};

// The heading already says these.
const SAID = ["check", "acknowledgedBy", "acknowledgedAt", "dischargedAt"];

const labelOf = (key) =>
  LABELS[key] ?? capitalise(keyWords(key.replace(/Id(s?)$/, "$1")));

const AuditCard = ({ entry }) => {
  const { timeText } = useWardClock();
  const valueText = useValueText();
  const changeText = (value) =>
    value?.to === undefined
      ? valueText(value)
      : `from ${valueText(value.from)} to ${valueText(value.to)}`;
  return (
    <Card tone={entry.action === "refused" ? "danger" : undefined}>
      <AppText variant="strong">
        {entry.userName ?? "The system"} {deedText(entry)}
      </AppText>
      <AppText variant="secondary">
        {[timeText(entry.at), entry.entityName, entry.patientName]
          .filter(Boolean)
          .join(" · ")}
      </AppText>
      {Object.entries(entry.detail ?? {})
        .filter(([key, value]) => value != null && !SAID.includes(key))
        .map(([key, value]) => (
          <AppText key={key}>
            {labelOf(key)}: {changeText(value)}
          </AppText>
        ))}
    </Card>
  );
};

export default AuditCard;
