import { useState } from "react";
import { compareBeds, similarNameIds } from "@bedside/rules/names";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ErrorNotice from "../../components/common/ErrorNotice";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import ConfirmSheet from "../../components/common/ConfirmSheet";
import ListNameSheet from "../../components/patients/ListNameSheet";
import PatientTick from "../../components/patients/PatientTick";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import {
  addToList,
  customListQuery,
  customListsQuery,
  deleteList,
  removeFromList,
  renameList,
} from "../../services/customListService";
import { patientListQuery } from "../../services/patientService";

/** Ticks patients on and off a custom list, a unit at a time. Each tick is saved at once. */
const CustomListScreen = ({ navigation, route }) => {
  const { listId } = route.params;
  const { units } = useMe();
  const [unitId, setUnitId] = useState(units[0]?.id);
  const [sheet, setSheet] = useState(null);
  const list = useRead(customListsQuery()).data?.items.find(
    ({ id }) => id === listId,
  );
  const members = useRead(customListQuery(listId));
  const unit = useRead(patientListQuery(unitId));
  const toggle = useWrite(({ id, ticked }) =>
    (ticked ? addToList : removeFromList)(listId, id),
  );

  const listed = members.data?.items ?? [];
  // Discharged members are on no unit's list, and must still be there to untick.
  const candidates = [
    ...new Map(
      [...listed, ...(unit.data?.items ?? [])].map((each) => [each.id, each]),
    ).values(),
  ];
  const similarNames = similarNameIds(candidates);
  const closeSheet = () => setSheet(null);

  return (
    <Screen
      title={list?.name ?? "List"}
      query={members}
      scroll={false}
      top={
        units.length > 1 && (
          <FilterTabs
            options={units.map(({ id, name }) => ({ value: id, label: name }))}
            value={unitId}
            onChange={setUnitId}
          />
        )
      }
      footer={
        <>
          <ErrorNotice error={toggle.error ?? unit.error} />
          <Button title="Done" onPress={navigation.goBack} />
        </>
      }
    >
      <ItemList
        items={candidates.sort(compareBeds)}
        header={
          <Row spread wrap>
            <Button
              title="Rename"
              variant="plain"
              onPress={() => setSheet("rename")}
            />
            <Button
              title="Delete list"
              variant="plain"
              onPress={() => setSheet("delete")}
            />
          </Row>
        }
        empty={
          unit.data && (
            <EmptyState
              icon="people-outline"
              text="No patients on this unit."
            />
          )
        }
        renderItem={(patient) => (
          <PatientTick
            patient={patient}
            similarName={similarNames.has(patient.id)}
            value={listed.some(({ id }) => id === patient.id)}
            onChange={(ticked) => toggle.run({ id: patient.id, ticked })}
          />
        )}
      />
      {sheet === "rename" && (
        <ListNameSheet
          title="Rename list"
          name={list?.name}
          send={(fields) => renameList(listId, fields)}
          onClose={closeSheet}
        />
      )}
      {sheet === "delete" && (
        <ConfirmSheet
          title="Delete this list?"
          text="Its patients stay on their units' lists."
          action="Delete"
          send={() => deleteList(listId)}
          onClose={closeSheet}
          onDone={navigation.goBack}
        />
      )}
    </Screen>
  );
};

export default CustomListScreen;
