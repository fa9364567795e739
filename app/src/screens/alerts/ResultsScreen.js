import { useState } from "react";
import MoreButton from "../../components/admin/MoreButton";
import usePages from "../../components/admin/usePages";
import ResultCard from "../../components/alerts/ResultCard";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Screen from "../../components/common/Screen";
import { openScreen } from "../../navigation/navigationRef";
import { resultListQuery } from "../../services/resultService";

const FILTERS = [
  { value: undefined, label: "All" },
  { value: "unclosed", label: "Criticals not closed" },
];

const ResultsScreen = () => {
  const [only, setOnly] = useState();
  const query = usePages(resultListQuery(only));
  return (
    <Screen
      title="Results"
      top={<FilterTabs options={FILTERS} value={only} onChange={setOnly} />}
      query={query}
      scroll={false}
      footer={
        <Button
          title="Enter a result"
          icon="add"
          onPress={() => openScreen("EnterResult")}
        />
      }
    >
      {(results) => (
        <ItemList
          items={results}
          renderItem={(result) => <ResultCard result={result} />}
          empty={
            <EmptyState
              icon="flask-outline"
              text={only ? "No critical result is waiting." : "No results yet."}
            />
          }
          ListFooterComponent={<MoreButton query={query} />}
        />
      )}
    </Screen>
  );
};

export default ResultsScreen;
