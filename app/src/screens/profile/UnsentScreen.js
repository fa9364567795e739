import { useState } from "react";
import AppText from "../../components/common/AppText";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import ConfirmSheet from "../../components/common/ConfirmSheet";
import DraftCard from "../../components/drafts/DraftCard";
import { discardDraft } from "../../services/draftQueue";
import { useUnsent } from "../../services/draftStore";

const UnsentScreen = () => {
  const drafts = useUnsent();
  const [doomedId, setDoomedId] = useState(null);
  const doomed = drafts.find(({ id }) => id === doomedId);
  return (
    <Screen title="Unsent drafts">
      {drafts.length === 0 ? (
        <EmptyState
          icon="cloud-done-outline"
          text="Nothing is waiting to be sent."
        />
      ) : (
        <AppText variant="secondary">
          These are not in the record yet. Waiting ones go by themselves when
          the connection returns.
        </AppText>
      )}
      {drafts.map((draft) => (
        <DraftCard
          key={draft.id}
          draft={draft}
          onDiscard={() => setDoomedId(draft.id)}
        />
      ))}
      {doomed && (
        <ConfirmSheet
          title="Discard this draft?"
          text={`${[doomed.title, doomed.patientName].filter(Boolean).join(" for ")} will be deleted from this phone.`}
          action="Discard for good"
          send={() => discardDraft(doomed.id)}
          onClose={() => setDoomedId(null)}
        />
      )}
    </Screen>
  );
};

export default UnsentScreen;
