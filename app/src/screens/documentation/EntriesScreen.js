import Card from "../../components/common/Card";
import EmptyState from "../../components/common/EmptyState";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import EntryDetails from "../../components/documentation/EntryDetails";
import usePatient from "../../hooks/usePatient";
import useRead from "../../hooks/useRead";
import { entriesQuery } from "../../services/documentationService";

const EntriesScreen = ({ route }) => {
  const { patientId, interventionId, title = "History" } = route.params;
  const patient = usePatient(patientId);
  const query = useRead(entriesQuery(patientId, interventionId));
  return (
    <Screen title={title} patient={patient} query={query} scroll={false}>
      {(entries) => (
        <ItemList
          items={entries}
          tabIndex={0}
          empty={<EmptyState text="Nothing documented." />}
          renderItem={(entry) => (
            <Card tone={entry.superseded ? "warning" : undefined}>
              <EntryDetails entry={entry} />
            </Card>
          )}
        />
      )}
    </Screen>
  );
};

export default EntriesScreen;
