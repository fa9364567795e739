import NotificationSettings from "../../components/alerts/NotificationSettings";
import Button from "../../components/common/Button";
import Card from "../../components/common/Card";
import Detail from "../../components/common/Detail";
import Screen from "../../components/common/Screen";
import useMe from "../../hooks/useMe";
import { signOut } from "../../services/authService";
import { capitalise } from "../../utils/options";

const ProfileScreen = () => {
  const { user, units } = useMe();
  return (
    <Screen
      title="Profile"
      footer={<Button title="Sign out" variant="outline" onPress={signOut} />}
    >
      <Card>
        <Detail label="Name" value={user.displayName} />
        <Detail label="Role" value={capitalise(user.role)} />
        <Detail
          label="Units"
          value={units.map(({ name }) => name).join(", ") || "None"}
        />
      </Card>
      <NotificationSettings />
    </Screen>
  );
};

export default ProfileScreen;
