import {
  changeRecord,
  createRecord,
  recordQuery,
} from "../../../services/recordService";
import { capitalise } from "../../../utils/options";

/**
 * Completes the one description that a record's list, search, picker and form are drawn from.
 *
 * - `form` and `changes` are the schemas of its POST and PATCH.
 * - `summarise(record, {unitName, timeText})` gives its card: `{title, subtitle, details, badges}`.
 * - `fields` are FormField props, with where needed `when(values, saved)`,
 *   `propsFor(values, saved)`, and `toValue` and `toInput` between record and input.
 * - Optional: `blank()` starts a new one, `Actions` go above a saved one, `attach(record, values)`
 *   sends a file after it, and `followUp({record, input})` is shown once it is saved.
 */
export const describe = ({ noun, topic = `${noun}s`, ...particulars }) => ({
  noun,
  topic,
  name: capitalise(noun),
  opens: `${capitalise(noun)}Form`,
  titleKey: "name",
  searchBy: "name",
  historyBy: "entityId",
  queryOf: (id) => recordQuery(topic, id),
  toRequest: (input) => input,
  create: (input) => createRecord(topic, input),
  change: (input, { id }) => changeRecord(topic, id, input),
  ...particulars,
});

export const onceSaved = (values, saved) => Boolean(saved);
