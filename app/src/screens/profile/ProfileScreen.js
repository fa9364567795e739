import { StyleSheet } from "react-native";
import NotificationSettings from "../../components/alerts/NotificationSettings";
import AppText from "../../components/common/AppText";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Detail from "../../components/common/Detail";
import Row from "../../components/common/Row";
import Screen from "../../components/common/Screen";
import UnitCover from "../../components/profile/UnitCover";
import { space } from "../../constant/theme";
import useMe from "../../hooks/useMe";
import { signOut } from "../../services/authService";
import { useUnsent } from "../../services/draftStore";
import { lock } from "../../services/session";
import { capitalise } from "../../utils/options";

const unitsText = ({ role, unitIds }, units) =>
  role === "admin"
    ? "All units"
    : units
        .filter(({ id }) => unitIds.includes(id))
        .map(({ name }) => name)
        .join(", ") || "None yet. Ask your administrator.";

const ProfileScreen = () => {
  const { user, organisation, units } = useMe();
  const hasDrafts = useUnsent().length > 0;
  const footer = (
    <>
      {hasDrafts && (
        <AppText variant="secondary">
          If you sign out, your drafts wait until you next sign in on this
          phone.
        </AppText>
      )}
      <Row>
        <Button
          title="Lock"
          icon="lock-closed"
          variant="outline"
          style={styles.action}
          onPress={lock}
        />
        <Button
          title="Sign out"
          icon="log-out"
          style={styles.action}
          onPress={signOut}
        />
      </Row>
    </>
  );
  return (
    <Screen title="Profile" footer={footer}>
      <Card style={styles.card}>
        <AppText variant="title">{user.displayName}</AppText>
        <Detail label="Organisation" value={organisation.name} />
        <Detail
          label="Role"
          value={
            capitalise(user.role) + (user.canCosign ? ", can co-sign" : "")
          }
        />
        <Detail label="Units" value={unitsText(user, units)} />
      </Card>
      {user.role === "clinician" && <UnitCover />}
      <NotificationSettings />
    </Screen>
  );
};

const styles = StyleSheet.create({
  card: { gap: space.s },
  action: { flex: 1 },
});

export default ProfileScreen;
