import { useIsFocused } from "@react-navigation/native";
import { useCallback, useMemo, useState } from "react";
import { tubeFinder } from "@bedside/rules/tubes";
import TubesToBring from "../../components/collections/TubesToBring";
import WorklistCard from "../../components/collections/WorklistCard";
import useNextPatient from "../../components/collections/useNextPatient";
import {
  arrangeWorklist,
  hasPending,
} from "../../components/collections/worklist";
import ChipsField from "../../components/common/ChipsField";
import EmptyState from "../../components/common/EmptyState";
import ErrorNotice from "../../components/common/ErrorNotice";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import HardwareScanner from "../../components/scanner/HardwareScanner";
import { COLLECTORS } from "../../constant/roles";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import { serverNow } from "../../services/serverClock";
import { useSession } from "../../services/session";
import {
  bedsideVisitsQuery,
  worklistQuery,
} from "../../services/specimenService";

const ORDERS = [
  { value: "due", label: "Due time" },
  { value: "bed", label: "Bed" },
  { value: "stat", label: "STAT first" },
];

const CollectionsScreen = ({ navigation }) => {
  const { user, units } = useMe();
  const collects = COLLECTORS.includes(user.role);
  const unlocked = useSession((session) => Boolean(session.token));
  const inFront = useIsFocused();
  const [chosenUnitId, setUnitId] = useState(null);
  const [order, setOrder] = useState("due");
  const unitId = units.find(({ id }) => id === chosenUnitId)?.id ?? null;

  const query = useRead(worklistQuery);
  const visits = useRead(bedsideVisitsQuery).data?.items;
  const { items, catalogue } = query.data ?? {};
  const tubeOf = useMemo(() => tubeFinder(catalogue ?? []), [catalogue]);
  const patients = useMemo(
    () => arrangeWorklist(items ?? [], { unitId, order, units }),
    [items, unitId, order, units],
  );
  const scanned = useNextPatient(navigation.navigate);

  const open = useCallback(
    (patient) =>
      navigation.navigate(
        collects && hasPending(patient) ? "Collect" : "Specimens",
        { patientId: patient.id },
      ),
    [navigation, collects],
  );
  const scanAction = {
    icon: "barcode-outline",
    label: "Scan a wristband",
    onPress: () => navigation.navigate("FindPatient", { then: "Collect" }),
  };
  const unitTabs = [
    { value: null, label: "All units" },
    ...units.map(({ id, name }) => ({ value: id, label: name })),
  ];
  const emptyText =
    units.length === 0 && collects
      ? "You have no units. Ask your administrator to assign you to one."
      : "No specimens to collect.";

  return (
    <Screen
      title="Collections"
      action={collects ? scanAction : undefined}
      query={query}
      scroll={false}
      top={
        <>
          {units.length > 1 && (
            <FilterTabs
              options={unitTabs}
              value={unitId}
              onChange={setUnitId}
            />
          )}
          <ErrorNotice error={scanned.error} />
          {collects && inFront && unlocked && (
            <HardwareScanner
              onCode={(code) => scanned.run({ code, at: serverNow() })}
            />
          )}
        </>
      }
    >
      <ItemList
        items={patients}
        extraData={visits}
        empty={<EmptyState icon="flask-outline" text={emptyText} />}
        header={
          patients.length > 0 && (
            <>
              <TubesToBring patients={patients} tubeOf={tubeOf} />
              <ChipsField
                name="Order by"
                options={ORDERS}
                value={order}
                onChange={setOrder}
              />
            </>
          )
        }
        renderItem={(patient) => (
          <WorklistCard
            patient={patient}
            tubeOf={tubeOf}
            unitName={
              units.length > 1 && !unitId
                ? units.find(({ id }) => id === patient.unitId)?.name
                : null
            }
            visit={visits?.find(
              (visit) =>
                visit.patientId === patient.id && visit.userId !== user.id,
            )}
            onOpen={open}
          />
        )}
      />
    </Screen>
  );
};

export default CollectionsScreen;
