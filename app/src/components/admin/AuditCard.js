import useRead from "../../hooks/useRead";
import useWardClock from "../../hooks/useWardClock";
import { recordQuery } from "../../services/recordService";
import { capitalise } from "../../utils/options";
import { keyWords } from "../../utils/valueText";
import AppText from "../common/AppText";
import Card from "../common/Card";
import { deedText } from "./auditWords";
import useValueText, { isId } from "./useValueText";

const LABELS = {
  authSubject: "Sign-in name",
  canCosign: "May co-sign",
  displayName: "Name",
  dob: "Date of birth",
  mrn: "MRN",
  resusStatus: "Resuscitation status",
  route: "Request",
};

// The heading already says these.
const SAID = ["check", "acknowledgedAt", "dischargedAt", "pdfFileId"];

const labelOf = (key) =>
  LABELS[key] ?? capitalise(keyWords(key.replace(/Id(s?)$/, "$1")));

const isMedication = (key) => /medicationId$/i.test(key);

/** A bare id tells a reader nothing, and a route matters only where access was refused. */
const isWorthReading = ([key, value], { check }) => {
  if (value == null || SAID.includes(key)) return false;
  if (key === "route" && check) return check === "access";
  return !isId(value) || isMedication(key) || key === "unitId";
};

const Fact = ({ name, value }) => {
  const valueText = useValueText();
  const drug = useRead(
    recordQuery("medications", isMedication(name) && isId(value) && value),
  ).data;
  const plain = drug ? `${drug.name} ${drug.strength}` : valueText(value);
  return (
    <AppText>
      {labelOf(name)}:{" "}
      {value.to === undefined
        ? plain
        : `from ${valueText(value.from)} to ${valueText(value.to)}`}
    </AppText>
  );
};

const AuditCard = ({ entry }) => {
  const { timeText } = useWardClock();
  const { userName, entityName, patientName, detail } = entry;
  const about = [entityName !== userName && entityName, patientName];
  return (
    <Card tone={entry.action === "refused" ? "danger" : undefined}>
      <AppText variant="strong">
        {userName ?? "The system"} {deedText(entry)}
      </AppText>
      <AppText variant="secondary">
        {[timeText(entry.at), ...about].filter(Boolean).join(" · ")}
      </AppText>
      {Object.entries(detail ?? {})
        .filter((fact) => isWorthReading(fact, detail))
        .map(([name, value]) => (
          <Fact key={name} name={name} value={value} />
        ))}
    </Card>
  );
};

export default AuditCard;
