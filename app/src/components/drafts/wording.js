export const draftsText = (count) =>
  `${count} unsent ${count === 1 ? "draft" : "drafts"}`;

export const DRAFT_STATES = {
  waiting: { text: "Waiting to send", tone: "warning", icon: "cloud-upload" },
  unfinished: { text: "Not finished", tone: "warning", icon: "create" },
  refused: { text: "Refused", tone: "danger", icon: "alert-circle" },
};
