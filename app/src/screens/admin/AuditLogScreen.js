import { useState } from "react";
import AuditCard from "../../components/admin/AuditCard";
import MoreButton from "../../components/admin/MoreButton";
import RecordField from "../../components/admin/RecordField";
import usePages from "../../components/admin/usePages";
import EmptyState from "../../components/common/EmptyState";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import { auditQuery } from "../../services/recordService";
import patients from "./records/patients";
import users from "./records/users";

const ACTIONS = [
  { value: null, label: "Everything" },
  { value: "refused", label: "Refused" },
  { value: "chart.open", label: "Charts opened" },
];

/** The whole log or, with an `entityId` or a `patientId`, the history of one record. */
const AuditLogScreen = ({ route }) => {
  const { entityId, patientId } = route.params ?? {};
  const [filters, setFilters] = useState({ entityId, patientId, action: null });
  const query = usePages(auditQuery(filters));
  const filter = (key) => ({
    value: filters[key],
    onChange: (value) => setFilters({ ...filters, [key]: value }),
  });
  return (
    <Screen
      title={entityId || patientId ? "History" : "Audit log"}
      top={!entityId && <FilterTabs options={ACTIONS} {...filter("action")} />}
      query={query}
      scroll={false}
    >
      {(entries) => (
        <ItemList
          tabIndex={0}
          items={entries}
          header={
            !entityId && (
              <>
                <RecordField
                  of={patients}
                  prompt="Filter by patient"
                  {...filter("patientId")}
                />
                <RecordField
                  of={users}
                  prompt="Filter by user"
                  {...filter("userId")}
                />
              </>
            )
          }
          empty={<EmptyState icon="reader-outline" text="Nothing is logged." />}
          renderItem={(entry) => <AuditCard entry={entry} />}
          ListFooterComponent={<MoreButton query={query} />}
        />
      )}
    </Screen>
  );
};

export default AuditLogScreen;
