import { useState } from "react";
import AcknowledgeButton from "../../components/mar/AcknowledgeButton";
import DoseCard from "../../components/mar/DoseCard";
import ProtocolLink from "../../components/mar/ProtocolLink";
import ReviewSheet from "../../components/mar/ReviewSheet";
import { isEarlier, marGroups } from "../../components/mar/marGroups";
import Button from "../../components/common/Button";
import EmptyState from "../../components/common/EmptyState";
import Notice from "../../components/common/Notice";
import { usableData } from "../../components/common/QueryState";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import Section from "../../components/common/Section";
import HeldMessagesNotice from "../../components/feed/HeldMessagesNotice";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import useWardClock from "../../hooks/useWardClock";
import { CONNECTION_NEEDED, useConnection } from "../../services/connection";
import { marQuery } from "../../services/marService";
import {
  NOT_CONFIRMED,
  useUnconfirmedDose,
} from "../../services/unconfirmedDoses";

const MarScreen = ({ navigation, route }) => {
  const { patientId } = route.params;
  const query = useRead(marQuery(patientId));
  const mar = usableData(query);
  const { now } = useWardClock();
  const canRecord = useMe().user.role === "clinician";
  const online = useConnection((connection) => connection.online);
  const [unconfirmed] = useUnconfirmedDose(patientId);
  const [reviewed, setReviewed] = useState(null);
  const [withEarlier, setWithEarlier] = useState(false);

  const administer = (chosen) => {
    setReviewed(null);
    navigation.push("Administer", { patientId, ...chosen });
  };

  const card = ({ order, dose }) => {
    const review = () =>
      setReviewed({ medOrderId: order.id, doseId: dose?.id });
    const isNew = !dose && order.status === "new";
    return (
      <DoseCard
        key={dose?.id ?? order.id}
        {...{ mar, order, dose }}
        onPress={review}
      >
        {(isNew || order.medication.protocolId) && (
          <Row wrap>
            {isNew && canRecord && (
              <AcknowledgeButton order={order} variant="outline" />
            )}
            {isNew && (
              <Button title="Review" variant="plain" onPress={review} />
            )}
            <ProtocolLink medication={order.medication} />
          </Row>
        )}
      </DoseCard>
    );
  };

  const footer = unconfirmed ? (
    <>
      <Notice tone="danger" text={`${NOT_CONFIRMED}: ${unconfirmed.summary}`} />
      <Button title="Check again" onPress={() => administer()} />
    </>
  ) : (
    <>
      {!online && <Notice tone="warning" text={CONNECTION_NEEDED} />}
      <Button
        title="Scan to administer"
        icon="barcode-outline"
        disabled={!online}
        onPress={() => administer()}
      />
    </>
  );

  const content = () => {
    const groups = marGroups(mar, now, withEarlier);
    return (
      <>
        <HeldMessagesNotice patientId={patientId} />
        {groups.length === 0 && (
          <EmptyState
            icon="medkit-outline"
            text="No current medications for this patient."
          />
        )}
        {groups.map(({ title, rows }) => (
          <Section key={title} title={title}>
            {rows.map(card)}
          </Section>
        ))}
        {!withEarlier && mar.items.some((dose) => isEarlier(dose, now)) && (
          <Button
            title="Show doses from over 24 hours ago"
            variant="plain"
            onPress={() => setWithEarlier(true)}
          />
        )}
        {reviewed && (
          <ReviewSheet
            mar={mar}
            order={mar.orders.find(({ id }) => id === reviewed.medOrderId)}
            dose={mar.items.find(({ id }) => id === reviewed.doseId)}
            canRecord={canRecord}
            onScan={() => administer(reviewed)}
            onClose={() => setReviewed(null)}
          />
        )}
      </>
    );
  };

  return (
    <Screen
      title="Medications"
      patient={mar?.patient}
      query={query}
      footer={canRecord && footer}
    >
      {content}
    </Screen>
  );
};

export default MarScreen;
