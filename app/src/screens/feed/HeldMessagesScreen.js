import { useState } from "react";
import MoreButton from "../../components/admin/MoreButton";
import usePages from "../../components/admin/usePages";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import ErrorNotice from "../../components/common/ErrorNotice";
import FilterTabs from "../../components/common/FilterTabs";
import ItemList from "../../components/common/ItemList";
import Notice from "../../components/common/Notice";
import Screen from "../../components/common/Screen";
import FeedStatus from "../../components/feed/FeedStatus";
import MessageCard from "../../components/feed/MessageCard";
import useWrite from "../../hooks/useWrite";
import { openScreen } from "../../navigation/navigationRef";
import { feedMessagesQuery, replayAll } from "../../services/feedService";

const TABS = [
  { value: "held", label: "Held" },
  { value: "applied", label: "Applied" },
  { value: "refused", label: "Refused" },
  { value: "dismissed", label: "Dismissed" },
];

const replayText = (outcomes) => {
  const applied = outcomes.filter(({ status }) => status === "applied").length;
  return `${applied} applied, ${outcomes.length - applied} still held.`;
};

const HeldMessagesScreen = () => {
  const [tab, setTab] = useState("held");
  const [outcomes, setOutcomes] = useState(null);
  const query = usePages(feedMessagesQuery(tab));
  const replay = useWrite(replayAll, { onDone: setOutcomes });
  const showTab = (value) => {
    setOutcomes(null);
    setTab(value);
  };
  return (
    <Screen
      title="Hospital feed"
      query={query}
      scroll={false}
      top={
        <>
          <FeedStatus />
          <FilterTabs options={TABS} value={tab} onChange={showTab} />
          {outcomes && (
            <Notice strip tone="neutral" text={replayText(outcomes)} />
          )}
        </>
      }
      footer={(messages) =>
        tab === "held" &&
        messages.length > 0 && (
          <>
            <ErrorNotice error={replay.error} />
            <Button
              title="Replay all, oldest first"
              icon="refresh"
              onPress={replay.run}
            />
          </>
        )
      }
    >
      {(messages) => (
        <ItemList
          items={messages}
          empty={
            <EmptyState
              icon="git-network-outline"
              text={`No ${tab} messages.`}
            />
          }
          renderItem={(message) => (
            <MessageCard
              message={message}
              onPress={() =>
                openScreen("HeldMessage", { messageId: message.id })
              }
            />
          )}
          ListFooterComponent={<MoreButton query={query} />}
        />
      )}
    </Screen>
  );
};

export default HeldMessagesScreen;
