import { NavigationContainer } from "@react-navigation/native";
import { createStackNavigator } from "@react-navigation/stack";
import AlertListener from "../components/alerts/AlertListener";
import useMe from "../hooks/useMe";
import { protectScreen } from "../services/screenPrivacy";
import RoleTabs from "./RoleTabs";
import { IN_BROWSER, backgroundStyle } from "./backgroundStyle";
import { navigationRef } from "./navigationRef";
import { ROUTES, routesFor } from "./routes";
import { TAB_ICONS } from "./tabs";

const Stack = createStackNavigator();

const screenOptions = (screen) => ({
  headerShown: false,
  // Without the flex, the web build would draw every row of a list.
  cardStyle: [{ flex: 1 }, backgroundStyle(screen)],
  ...(IN_BROWSER && { detachPreviousScreen: false }),
});

const protectCurrentScreen = () => {
  const current = navigationRef.getCurrentRoute()?.name;
  protectScreen(
    Boolean(ROUTES.find(({ name }) => name === current)?.patientData),
  );
};

const RootStack = () => {
  const { id, role } = useMe().user;
  return (
    <NavigationContainer
      key={`${id} ${role}`}
      ref={navigationRef}
      documentTitle={{ enabled: false }}
      onReady={protectCurrentScreen}
      onStateChange={protectCurrentScreen}
    >
      <Stack.Navigator screenOptions={screenOptions}>
        <Stack.Screen name="Tabs" component={RoleTabs} />
        {routesFor(role)
          .filter(({ name }) => !(name in TAB_ICONS))
          .map(({ name, component }) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
      </Stack.Navigator>
      <AlertListener />
    </NavigationContainer>
  );
};

export default RootStack;
