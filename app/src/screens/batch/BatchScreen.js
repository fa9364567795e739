import { useState } from "react";
import { MAX_BATCH_SIZE } from "@bedside/rules/forms/entry";
import { CHECKS } from "@bedside/rules/refusals";
import Badge from "../../components/common/Badge";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ErrorNotice from "../../components/common/ErrorNotice";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Notice from "../../components/common/Notice";
import PickerField from "../../components/common/PickerField";
import Screen from "../../components/common/Screen";
import PatientTick from "../../components/patients/PatientTick";
import useActiveTemplate from "../../hooks/useActiveTemplate";
import useCurrentList from "../../hooks/useCurrentList";
import useRead from "../../hooks/useRead";
import { templatesQuery } from "../../services/documentationService";
import { patientCount } from "../../utils/patientCount";

/** Chooses the intervention and the patients. BatchDocument takes it from there. */
const BatchScreen = ({ navigation }) => {
  const { tabs, query, similarNames } = useCurrentList();
  const templates = useRead(templatesQuery());
  const [templateId, setTemplateId] = useState(null);
  const [tickedIds, setTickedIds] = useState([]);
  const offered = templates.data?.filter(({ kind }) => kind === "intervention");
  const template = offered?.find(({ id }) => id === templateId);
  const isActiveFor = useActiveTemplate(template);
  const admitted =
    query.data?.items.filter((patient) => patient.status === "admitted") ?? [];
  const patients = admitted.filter(({ id }) => tickedIds.includes(id));
  const tooMany = patients.length > MAX_BATCH_SIZE;

  const tick = ({ id }, ticked) =>
    setTickedIds((ids) =>
      ticked ? [...ids, id] : ids.filter((other) => other !== id),
    );
  const next = () => {
    navigation.navigate("BatchDocument", { template, patients });
    setTickedIds([]);
  };

  return (
    <Screen
      title="Batch"
      top={<FilterTabs {...tabs} />}
      query={query}
      scroll={false}
      footer={
        <>
          {tooMany && <Notice tone="danger" text={CHECKS["batch-size"][1]} />}
          <Button
            title={
              template
                ? `Document for ${patientCount(patients)}`
                : "Choose an intervention"
            }
            disabled={!template || patients.length === 0 || tooMany}
            onPress={next}
          />
        </>
      }
    >
      <ItemList
        items={admitted}
        header={
          <>
            <ErrorNotice error={offered ? null : templates.error} />
            <PickerField
              label="Intervention"
              hint={
                offered?.length === 0 &&
                "No templates yet. Your administrator can create one."
              }
              options={
                offered?.map(({ id, name }) => ({ value: id, label: name })) ??
                []
              }
              value={templateId}
              onChange={setTemplateId}
            />
          </>
        }
        empty={
          <EmptyState icon="people-outline" text="No patients on this list." />
        }
        renderItem={(patient) => (
          <PatientTick
            patient={patient}
            similarName={similarNames.has(patient.id)}
            value={tickedIds.includes(patient.id)}
            onChange={(ticked) => tick(patient, ticked)}
          >
            {isActiveFor(patient) === false && (
              <Badge text="Not active" icon="pause" />
            )}
          </PatientTick>
        )}
      />
    </Screen>
  );
};

export default BatchScreen;
