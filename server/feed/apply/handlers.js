import { admissions } from "./admissions.js";
import { orders } from "./orders.js";
import { results } from "./results.js";

/**
 * The handler of a message type, if we take it. `apply(write, message, patient)` returns what
 * it did or throws a `Hold`; `missing(message, patient)` lists what a chart lacks meanwhile.
 */
export const handlerFor = (type) =>
  [admissions, results, orders].find(({ takes }) => takes(type));
