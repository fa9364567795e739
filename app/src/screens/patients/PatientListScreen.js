import { useMemo, useState } from "react";
import { similarNameIds } from "@bedside/rules/names";
import EmptyState from "../../components/common/EmptyState";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import PatientCard from "../../components/patients/PatientCard";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import { patientListQuery } from "../../services/patientService";

const PatientListScreen = ({ navigation }) => {
  const { user, units } = useMe();
  const isClinician = user.role === "clinician";
  const lists = [
    ...(isClinician || units.length === 0
      ? [{ value: null, label: "My patients" }]
      : []),
    ...units.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const [chosen, setChosen] = useState(null);
  const unitId = (lists.find(({ value }) => value === chosen) ?? lists[0])
    .value;
  const query = useRead(patientListQuery(unitId));
  const similar = useMemo(
    () => similarNameIds(query.data?.items ?? []),
    [query.data],
  );

  const scanAction = {
    icon: "barcode-outline",
    label: "Scan a wristband",
    onPress: () => navigation.navigate("FindPatient", { then: "Administer" }),
  };

  return (
    <Screen
      title="Patients"
      action={isClinician ? scanAction : undefined}
      top={<FilterTabs options={lists} value={unitId} onChange={setChosen} />}
      query={query}
      scroll={false}
    >
      {({ items }) => (
        <ItemList
          items={items}
          empty={
            <EmptyState
              icon="people-outline"
              text="No patients on this list."
            />
          }
          renderItem={(patient) => (
            <PatientCard
              patient={patient}
              similarName={similar.has(patient.id)}
              onPress={() =>
                navigation.navigate("PatientSummary", { patientId: patient.id })
              }
            />
          )}
        />
      )}
    </Screen>
  );
};

export default PatientListScreen;
