import TextField from "../common/TextField";

const MAX_SUGGESTIONS = 4;

// Hermes cannot list its zones, so a phone suggests only its own.
const knownZones = () => [
  ...new Set([
    new Intl.DateTimeFormat().resolvedOptions().timeZone,
    ...(Intl.supportedValuesOf?.("timeZone") ?? []),
  ]),
];

const TimeZoneField = (field) => {
  const typed = field.value.trim().toLowerCase().replaceAll(" ", "_");
  const suggestions = knownZones()
    .filter((zone, index) => index === 0 || zone.toLowerCase().includes(typed))
    .slice(0, MAX_SUGGESTIONS);
  return <TextField autoCapitalize="none" {...{ suggestions, ...field }} />;
};

export default TimeZoneField;
