import { useState } from "react";
import { nameWords } from "@bedside/rules/names";
import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import { coverageQuery } from "../../services/alertService";
import { actOnCriticals } from "../../services/resultService";
import AppText from "../common/AppText";
import Card from "../common/Card";
import ErrorNotice from "../common/ErrorNotice";
import QueryState from "../common/QueryState";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import PersonLine from "./PersonLine";

const SHOWN = 30;

const plain = (name) => nameWords(name).join(" ");

/** Every clinician, the reachable ones first. */
const SendSheet = ({ resultIds, onClose }) => {
  const [search, setSearch] = useState("");
  const query = useRead(coverageQuery);
  const send = useWrite(
    (userId) => actOnCriticals("send", resultIds, { userId }),
    { onDone: onClose },
  );
  const found = query.data?.clinicians.filter(({ displayName }) =>
    plain(displayName).includes(plain(search)),
  );
  return (
    <Sheet title="Send to a clinician" onClose={onClose}>
      <TextField label="Find by name" value={search} onChange={setSearch} />
      <ErrorNotice error={send.error} />
      <QueryState query={query}>
        {found?.length === 0 && <AppText>No clinician found.</AppText>}
        {found?.slice(0, SHOWN).map(({ id, displayName, reachable }) => (
          <Card key={id} onPress={() => send.busy || send.run(id)}>
            <PersonLine name={displayName} there={reachable} />
          </Card>
        ))}
        {found?.length > SHOWN && (
          <AppText variant="secondary">Type a name to find the rest.</AppText>
        )}
      </QueryState>
    </Sheet>
  );
};

export default SendSheet;
