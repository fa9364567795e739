import { CHART_READERS } from "../http/roles.js";
import { patientInPath } from "../http/scopes.js";
import { administer } from "./administer.js";
import { bedsideRoutes } from "./bedside.js";
import { orderCancelled, patientChanged, topUpDoses } from "./lifecycle.js";
import { readMar } from "./mar.js";
import { askForEffect, outcomeRoutes } from "./outcomes.js";
import { medicationReport } from "./report.js";
import { marShape } from "./shapes.js";

const mar = {
  method: "GET",
  url: "/patients/:id/mar",
  summary: "Read a patient's medication administration record",
  roles: CHART_READERS,
  scope: patientInPath,
  auditRead: "mar.read",
  answer: marShape,
  handler: readMar,
};

export default {
  routes: [
    mar,
    administer,
    ...outcomeRoutes,
    ...bedsideRoutes,
    medicationReport,
  ],
  timers: [topUpDoses, askForEffect],
  reactions: { orderCancelled, patientChanged },
};
