const BY_HAND = "Enter it by hand, then dismiss the message.";

const openPatients = { title: "Patients", screen: "PatientRecords" };
const openOrders = { title: "Orders", screen: "OrderRecords" };

/** What to call each cause of a hold, what to do about it, and where. */
const CAUSES = {
  patient: {
    name: "Unknown patient",
    advice:
      "Replay the patient's admission or add the patient, then replay this.",
    link: openPatients,
  },
  mismatch: {
    name: "Identity in doubt",
    advice:
      "Check the name and birth date in the hospital's record. If ours are wrong, correct them and replay. Otherwise tell the sender.",
    link: openPatients,
  },
  unit: {
    name: "Unknown unit",
    advice: "Add the code to one unit's feed codes, then replay.",
    link: { title: "Units", screen: "UnitRecords" },
  },
  test: {
    name: "Unknown test",
    advice: "Add the code with its tube, then replay.",
    link: { title: "Test codes", screen: "TestCodeRecords" },
  },
  formulary: {
    name: "Unknown drug",
    advice: "Add the code to the medication's other barcodes, then replay.",
    link: { title: "Medications", screen: "MedicationRecords" },
  },
  drug: { name: "Unclear prescription", advice: BY_HAND, link: openOrders },
  timing: { name: "Unclear timing", advice: BY_HAND, link: openOrders },
  stop: {
    name: "Nothing found to stop",
    advice:
      "Cancel the order or withdraw the result by hand, then dismiss the message.",
    link: openPatients,
  },
  merge: {
    name: "Merge",
    advice:
      "Bring the two patients into line by hand, then dismiss the message.",
    link: openPatients,
  },
  error: {
    name: "Server fault",
    advice: "Replay it. If it fails again, see the server's log.",
  },
};

const OTHER = {
  name: "Cannot be applied",
  advice:
    "Put the cause right and replay. Or enter it by hand, then dismiss the message.",
};

export const describeCause = (cause) => CAUSES[cause] ?? OTHER;
