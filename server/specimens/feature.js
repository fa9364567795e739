import { endVisitOnSignOut, visitRoutes } from "./bedsideVisits.js";
import { readPatientSpecimens } from "./history.js";
import { outcomeRoutes } from "./outcomeRoutes.js";
import { specimenReport } from "./report.js";
import { announceStatsOnTransfer, cancelSpecimens } from "./specimenOrders.js";
import { worklistRoutes } from "./worklist.js";

export default {
  routes: [
    ...worklistRoutes,
    readPatientSpecimens,
    ...outcomeRoutes,
    ...visitRoutes,
    specimenReport,
  ],
  reactions: {
    orderCancelled: cancelSpecimens,
    patientChanged: announceStatsOnTransfer,
    signedOut: endVisitOnSignOut,
  },
};
