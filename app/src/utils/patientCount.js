export const patientCount = ({ length: count }) =>
  `${count} ${count === 1 ? "patient" : "patients"}`;
