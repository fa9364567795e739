import { useState } from "react";
import { isUnclosed } from "@bedside/rules/escalation";
import AppText from "../common/AppText";
import Button from "../common/Button";
import ResultCard from "./ResultCard";

const SHOWN_AT_FIRST = 6;

const isWaiting = ({ loopStatus }) => isUnclosed({ status: loopStatus });

/** A patient's results, newest first, under any critical that is not yet closed. */
const ResultList = ({ results }) => {
  const [all, setAll] = useState(false);
  const rest = results.filter((result) => !isWaiting(result));
  const hidden = all ? 0 : rest.length - SHOWN_AT_FIRST;
  const shown = hidden > 0 ? rest.slice(0, SHOWN_AT_FIRST) : rest;
  return (
    <>
      {results.length === 0 && (
        <AppText variant="secondary">No results recorded.</AppText>
      )}
      {[...results.filter(isWaiting), ...shown].map((result) => (
        <ResultCard key={result.id} result={result} />
      ))}
      {hidden > 0 && (
        <Button
          title={`Show ${hidden} more`}
          variant="plain"
          onPress={() => setAll(true)}
        />
      )}
    </>
  );
};

export default ResultList;
