import { failure } from "./refusals.js";
import { DAY, ms } from "./time.js";

export const EDIT_WINDOW = DAY;

/** Why this user may not edit this entry now. An edit inherits its original's deadline. */
export const editFailures = (entry, userId, now) =>
  [
    entry.enteredBy !== userId && "author",
    ms(now) > ms(entry.editableUntil) && "edit-window",
    entry.superseded && "superseded",
  ]
    .filter(Boolean)
    .map((check) => failure(check));
