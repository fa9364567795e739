import { useState } from "react";
import { templatesQuery } from "../services/documentationService";
import useRead from "./useRead";

/**
 * The template that a form shows. An admin's change does not move the form under the user's
 * thumb: it is taken up once the server has refused the old one, or to fix a draft.
 */
const useTemplateForm = (opened, fixingDraft) => {
  const templates = useRead(templatesQuery(), { enabled: Boolean(opened) });
  const [following, setFollowing] = useState(fixingDraft);
  const latest = templates.data?.find(({ id }) => id === opened?.id);
  return {
    template: following && latest?.version > opened.version ? latest : opened,
    followIfStale: (refusal) => {
      if (refusal.check === "stale") setFollowing(true);
      throw refusal;
    },
  };
};

export default useTemplateForm;
