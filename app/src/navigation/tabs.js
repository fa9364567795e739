/** The screens that are tabs, in order. */
export const TAB_ICONS = {
  Patients: "people",
  Alerts: "notifications",
  Collections: "flask",
  Batch: "documents",
  Profile: "person",
  Admin: "settings",
};

/** A phlebotomist has no patient list, and starts on the worklist. */
export const firstTab = (role) =>
  ({ phlebotomist: "Collections", admin: "Admin" })[role] ?? "Patients";
