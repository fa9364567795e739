import { useMemo } from "react";
import { create } from "zustand";
import { similarNameIds } from "@bedside/rules/names";
import {
  customListQuery,
  customListsQuery,
} from "../services/customListService";
import { patientListQuery } from "../services/patientService";
import useMe from "./useMe";
import useRead from "./useRead";

const useChoices = create(() => ({}));

/** The patient list that the user has chosen, which the Patients and Batch tabs share. */
const useCurrentList = () => {
  const { user, units } = useMe();
  const chosen = useChoices((choices) => choices[user.id]);
  const customLists = useRead(customListsQuery()).data?.items ?? [];
  const options = [
    ...(user.role === "clinician" || units.length === 0
      ? [{ value: null, label: "My patients" }]
      : []),
    ...[...units, ...customLists].map(({ id, name }) => ({
      value: id,
      label: name,
    })),
  ];
  const { value } =
    options.find((option) => option.value === chosen) ?? options[0];
  const customList = customLists.find(({ id }) => id === value);
  const query = useRead(
    customList ? customListQuery(value) : patientListQuery(value),
  );
  const similarNames = useMemo(
    () => similarNameIds(query.data?.items ?? []),
    [query.data],
  );
  const onChange = (listId) => useChoices.setState({ [user.id]: listId });
  return {
    tabs: { options, value, onChange },
    customList,
    query,
    similarNames,
  };
};

export default useCurrentList;
