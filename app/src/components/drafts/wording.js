import { countText } from "../../utils/countText";

export const draftsText = (count) => countText(count, "unsent draft");

export const DRAFT_STATES = {
  waiting: { text: "Waiting to send", tone: "warning", icon: "cloud-upload" },
  unfinished: { text: "Not finished", tone: "warning", icon: "create" },
  refused: { text: "Refused", tone: "danger", icon: "alert-circle" },
};
