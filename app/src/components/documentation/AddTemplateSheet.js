import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import {
  startIntervention,
  templatesQuery,
} from "../../services/documentationService";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import ErrorNotice from "../common/ErrorNotice";
import QueryState from "../common/QueryState";
import Sheet from "../common/Sheet";

const AddTemplateSheet = ({ patientId, kind, activeIds, onClose }) => {
  const templates = useRead(templatesQuery());
  const start = useWrite(
    (templateId) => startIntervention(patientId, templateId),
    { onDone: onClose },
  );
  const offered = templates.data?.filter(
    (template) => template.kind === kind && !activeIds.includes(template.id),
  );
  return (
    <Sheet
      title={`Add ${kind}`}
      onClose={onClose}
      footer={start.error && <ErrorNotice error={start.error} />}
    >
      <QueryState query={templates}>
        {offered?.map(({ id, name }) => (
          <Button
            key={id}
            title={name}
            variant="outline"
            onPress={() => start.run(id)}
          />
        ))}
        {offered?.length === 0 && (
          <EmptyState
            text={`No more ${kind} templates. Your administrator can create one.`}
          />
        )}
      </QueryState>
    </Sheet>
  );
};

export default AddTemplateSheet;
