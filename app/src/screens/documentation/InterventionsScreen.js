import { useState } from "react";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import Screen from "../../components/common/Screen";
import Section from "../../components/common/Section";
import AddTemplateSheet from "../../components/documentation/AddTemplateSheet";
import ConfirmSheet from "../../components/common/ConfirmSheet";
import InterventionCard from "../../components/documentation/InterventionCard";
import useMe from "../../hooks/useMe";
import usePatient from "../../hooks/usePatient";
import useRead from "../../hooks/useRead";
import {
  discontinueIntervention,
  interventionsQuery,
} from "../../services/documentationService";

const KINDS = { Interventions: "intervention", Assessments: "assessment" };

/** Serves both the Interventions and the Assessments route. */
const InterventionsScreen = ({ route }) => {
  const { patientId } = route.params;
  const kind = KINDS[route.name];
  const { user } = useMe();
  const patient = usePatient(patientId);
  const query = useRead(interventionsQuery(patientId));
  const [adding, setAdding] = useState(false);
  const [ending, setEnding] = useState(null);
  const [active, discontinued] = ["active", "discontinued"].map(
    (wanted) =>
      query.data?.items.filter(
        (each) => each.template.kind === kind && each.status === wanted,
      ) ?? [],
  );
  const card = (intervention) => (
    <InterventionCard
      key={intervention.id}
      intervention={intervention}
      onDiscontinue={() => setEnding(intervention)}
    />
  );

  return (
    <Screen
      title={route.name}
      patient={patient}
      query={query}
      footer={
        user.role === "clinician" && (
          <Button
            title={`Add ${kind}`}
            icon="add"
            onPress={() => setAdding(true)}
          />
        )
      }
    >
      {active.map(card)}
      {active.length === 0 && (
        <EmptyState icon="clipboard-outline" text={`No active ${kind}s.`} />
      )}
      {discontinued.length > 0 && (
        <Section title="Discontinued">{discontinued.map(card)}</Section>
      )}
      {adding && (
        <AddTemplateSheet
          {...{ patientId, kind }}
          activeIds={active.map(({ templateId }) => templateId)}
          onClose={() => setAdding(false)}
        />
      )}
      {ending && (
        <ConfirmSheet
          title={`Discontinue ${ending.template.name}?`}
          text="Its entries stay in the chart."
          action="Discontinue"
          send={() => discontinueIntervention(ending.id)}
          onClose={() => setEnding(null)}
        />
      )}
    </Screen>
  );
};

export default InterventionsScreen;
