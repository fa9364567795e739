import { useState } from "react";
import { instantsAt, wallClock } from "@bedside/rules/time";
import useWardClock from "../../hooks/useWardClock";
import DateInput from "./DateInput";
import Field from "./Field";

/** A `YYYY-MM-DD` date or, `withTime`, an ISO instant entered on the ward's clock. */
const DateField = ({ value, onChange, withTime, ...field }) => {
  const { timeZone, now } = useWardClock();
  const [skipped, setSkipped] = useState(false);

  const changeTime = (wall) => {
    const [instant] = wall ? instantsAt(wall, timeZone) : [];
    setSkipped(Boolean(wall) && !instant && wall >= "1880");
    // What is not an instant stays as typed, so the form refuses it instead of dropping it.
    onChange(instant?.toISOString() ?? wall);
  };
  const isInstant = withTime && /(Z|[+-]\d\d:\d\d)$/.test(value);

  return (
    <Field
      {...field}
      error={
        skipped ? "The clocks skip this time. Choose another." : field.error
      }
    >
      <DateInput
        label={field.label}
        withTime={withTime}
        clearable={!field.required}
        value={isInstant ? wallClock(value, timeZone) : value}
        startAt={wallClock(now, timeZone)}
        onChange={withTime ? changeTime : onChange}
      />
    </Field>
  );
};

export default DateField;
