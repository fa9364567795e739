import { useState } from "react";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Detail from "../../components/common/Detail";
import ErrorNotice from "../../components/common/ErrorNotice";
import LinkCard from "../../components/common/LinkCard";
import Notice from "../../components/common/Notice";
import ReasonSheet from "../../components/common/ReasonSheet";
import Screen from "../../components/common/Screen";
import Section from "../../components/common/Section";
import MessageCard from "../../components/feed/MessageCard";
import { describeCause } from "../../components/feed/causes";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import useWrite from "../../hooks/useWrite";
import { openScreen } from "../../navigation/navigationRef";
import {
  dismissMessage,
  feedMessageQuery,
  replayMessage,
} from "../../services/feedService";

const REASONS = ["Entered by hand", "Not our patient", "Sender will resend"];

const Lines = ({ title, lines, variant }) =>
  lines.length > 0 && (
    <Section title={title}>
      <Card>
        <AppText variant={variant}>{lines.join("\n")}</AppText>
      </Card>
    </Section>
  );

const NextSteps = ({ message, isAdmin }) => {
  const { advice, link } = describeCause(message.cause);
  return (
    <>
      {message.criticalValues.length > 0 && (
        <Notice tone="danger" text="Critical, and on no chart">
          <AppText variant="strong">
            {message.criticalValues.join("\n")}
          </AppText>
          <AppText>
            Phone the laboratory now, find the patient, and tell whoever is
            caring for them.
          </AppText>
        </Notice>
      )}
      <Lines
        title="Not on the chart"
        lines={message.missing.map(({ text }) => text)}
      />
      {isAdmin && (
        <Section title="What to do">
          {link ? (
            <LinkCard
              title={link.title}
              detail={advice}
              onPress={() => openScreen(link.screen)}
            />
          ) : (
            <AppText>{advice}</AppText>
          )}
        </Section>
      )}
    </>
  );
};

const HeldMessageScreen = ({ route }) => {
  const { messageId } = route.params;
  const isAdmin = useMe().user.role === "admin";
  const query = useRead(feedMessageQuery(messageId));
  const [dismissing, setDismissing] = useState(false);
  const replay = useWrite(async () => {
    const mine = (await replayMessage(messageId)).find(
      ({ id }) => id === messageId,
    );
    if (mine?.status === "held") throw new Error(`Still held. ${mine.outcome}`);
  });
  return (
    <Screen
      title="Feed message"
      query={query}
      footer={({ status }) =>
        isAdmin &&
        status === "held" && (
          <>
            <ErrorNotice error={replay.error} />
            <Button title="Replay" icon="refresh" onPress={replay.run} />
            <Button
              title="Dismiss"
              variant="outline"
              onPress={() => setDismissing(true)}
            />
          </>
        )
      }
    >
      {(message) => (
        <>
          <MessageCard message={message} />
          {message.status === "held" && <NextSteps {...{ message, isAdmin }} />}
          {message.dismissReason && (
            <Card>
              <Detail
                label="Why it was dismissed"
                value={message.dismissReason}
              />
            </Card>
          )}
          <Lines
            title="As received"
            variant="secondary"
            lines={message.text?.split("\r") ?? []}
          />
          {dismissing && (
            <ReasonSheet
              title="Dismiss message"
              suggestions={REASONS}
              send={(body) => dismissMessage(messageId, body)}
              onClose={() => setDismissing(false)}
            >
              <AppText>
                It will never be applied, and its warning will leave the
                patient's chart.
              </AppText>
            </ReasonSheet>
          )}
        </>
      )}
    </Screen>
  );
};

export default HeldMessageScreen;
