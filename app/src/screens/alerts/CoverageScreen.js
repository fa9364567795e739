import People from "../../components/alerts/People";
import UnitCoverage from "../../components/alerts/UnitCoverage";
import Card from "../../components/common/Card";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import useRead from "../../hooks/useRead";
import { coverageQuery } from "../../services/alertService";

const CoverageScreen = () => (
  <Screen title="Coverage" query={useRead(coverageQuery)}>
    {({ items, fallback }) => (
      <>
        {items.map((unit) => (
          <UnitCoverage key={unit.id} unit={unit} />
        ))}
        <Card>
          <People title="Fallback contacts" people={fallback} />
          {!fallback.some(({ reachable }) => reachable) && (
            <Notice tone="danger" text="No fallback contact can be reached" />
          )}
        </Card>
      </>
    )}
  </Screen>
);

export default CoverageScreen;
