import CautionPanel from "../common/CautionPanel";
import CheckField from "../common/CheckField";
import Notice from "../common/Notice";
import TextField from "../common/TextField";

/** Cautions and a missed time window, each beside the tick and the note that it needs. */
const DoseWarnings = ({
  verdict: { cautions, isAccepted, offTime },
  field,
}) => {
  const accepted = field("accepted");
  return (
    <>
      <CautionPanel cautions={cautions} />
      {cautions.length > 0 && (
        <CheckField
          label="I have read the caution and will give this dose"
          value={isAccepted}
          error={accepted.error}
          onChange={(ticked) =>
            accepted.onChange(
              ticked ? cautions.map(({ caution }) => caution) : [],
            )
          }
        />
      )}
      {offTime && <Notice tone="warning" icon="time" text={offTime.message} />}
      {offTime && (
        <CheckField
          label="Override the time window"
          {...field("scanOverride")}
        />
      )}
      <TextField label="Note" required {...field("note")} />
    </>
  );
};

export default DoseWarnings;
