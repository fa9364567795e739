import { useState } from "react";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import ListNameSheet from "../../components/patients/ListNameSheet";
import PatientCard from "../../components/patients/PatientCard";
import useCurrentList from "../../hooks/useCurrentList";
import useMe from "../../hooks/useMe";
import { createList } from "../../services/customListService";

const NEW_LIST = { value: "new", label: "+ New list" };

const PatientListScreen = ({ navigation }) => {
  const { user } = useMe();
  const { tabs, customList, query, similarNames } = useCurrentList();
  const [naming, setNaming] = useState(false);
  const editList = ({ id }) =>
    navigation.navigate("CustomList", { listId: id });

  const scanAction = {
    icon: "barcode-outline",
    label: "Scan a wristband",
    onPress: () => navigation.navigate("FindPatient", { then: "Administer" }),
  };

  return (
    <Screen
      title="Patients"
      action={user.role === "clinician" ? scanAction : undefined}
      top={
        <>
          <FilterTabs
            value={tabs.value}
            options={[...tabs.options, NEW_LIST]}
            onChange={(value) =>
              value === NEW_LIST.value ? setNaming(true) : tabs.onChange(value)
            }
          />
          {naming && (
            <ListNameSheet
              title="New list"
              send={createList}
              onClose={() => setNaming(false)}
              onDone={(list) => {
                setNaming(false);
                tabs.onChange(list.id);
                editList(list);
              }}
            />
          )}
        </>
      }
      query={query}
      scroll={false}
      footer={
        customList && (
          <Button
            title="Add or remove patients"
            variant="outline"
            onPress={() => editList(customList)}
          />
        )
      }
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
              similarName={similarNames.has(patient.id)}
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
