import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import useMe from "../hooks/useMe";
import TabBar from "./TabBar";
import { backgroundStyle } from "./backgroundStyle";
import { routesFor } from "./routes";
import { TAB_ICONS, firstTab } from "./tabs";

const Tabs = createBottomTabNavigator();

const screenOptions = (screen) => ({
  headerShown: false,
  sceneStyle: backgroundStyle(screen),
});

const RoleTabs = () => {
  const { role } = useMe().user;
  const routes = routesFor(role);
  const tabs = Object.keys(TAB_ICONS).flatMap((tab) =>
    routes.filter(({ name }) => name === tab),
  );
  return (
    <Tabs.Navigator
      initialRouteName={tabs.find(({ name }) => name === firstTab(role))?.name}
      tabBar={(props) => <TabBar {...props} />}
      screenOptions={screenOptions}
    >
      {tabs.map(({ name, component, useBadge }) => (
        <Tabs.Screen
          key={name}
          name={name}
          component={component}
          options={{ useBadge }}
        />
      ))}
    </Tabs.Navigator>
  );
};

export default RoleTabs;
