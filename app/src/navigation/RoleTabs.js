import { createBottomTabNavigator } from "@react-navigation/bottom-tabs";
import { Platform } from "react-native";
import useMe from "../hooks/useMe";
import TabBar from "./TabBar";
import { routesFor } from "./routes";
import { TAB_ICONS, firstTab } from "./tabs";

const Tabs = createBottomTabNavigator();

const screenOptions = ({ navigation, route }) => {
  const { routes, index } = navigation.getState();
  // In a browser, a tab in the background would still take the keyboard's focus.
  const hidden = Platform.OS === "web" && routes[index].key !== route.key;
  return { headerShown: false, sceneStyle: hidden && { display: "none" } };
};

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
