import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { space } from "../../constant/theme";
import useMe from "../../hooks/useMe";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Row from "../common/Row";
import EntryDetails from "./EntryDetails";

const InterventionCard = ({ intervention, onDiscontinue }) => {
  const navigation = useNavigation();
  const { user } = useMe();
  const { timeText } = useWardClock();
  const { id, patientId, template, lastEntry } = intervention;
  const active = intervention.status === "active";
  const canChart = active && user.role === "clinician";
  const canEdit = user.role === "clinician" && lastEntry?.enteredBy === user.id;
  const action = (title, variant, onPress) => (
    <Button
      {...{ title, variant, onPress }}
      label={`${title}: ${template.name}`}
      style={styles.action}
    />
  );
  const openForm = (params) =>
    navigation.push("Document", { patientId, ...params });

  return (
    <Card tone={active ? "info" : undefined}>
      <AppText variant="heading">{template.name}</AppText>
      {!active && (
        <AppText variant="secondary">
          Discontinued {timeText(intervention.discontinuedAt)}
        </AppText>
      )}
      {lastEntry ? (
        <EntryDetails entry={lastEntry} />
      ) : (
        <AppText variant="secondary">
          Started {timeText(intervention.startedAt)}. Nothing documented.
        </AppText>
      )}
      <Row wrap style={styles.actions}>
        {canChart && action("Document", "solid", () => openForm({ template }))}
        {canEdit &&
          action("Edit last entry", "outline", () =>
            openForm({ entry: lastEntry }),
          )}
      </Row>
      <Row wrap>
        {lastEntry &&
          action("History", "plain", () =>
            navigation.push("Entries", {
              patientId,
              interventionId: id,
              title: template.name,
            }),
          )}
        {canChart && action("Discontinue", "plain", onDiscontinue)}
      </Row>
    </Card>
  );
};

const styles = StyleSheet.create({
  actions: { marginTop: space.s },
  action: { flexGrow: 1 },
});

export default InterventionCard;
