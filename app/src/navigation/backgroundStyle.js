import { Platform } from "react-native";

export const IN_BROWSER = Platform.OS === "web";

/**
 * In a browser, a screen in the background would still take the keyboard's focus. It is hidden
 * but keeps its size, since a list whose rows measure nothing mounts every one of them.
 */
export const backgroundStyle = ({ navigation, route }) => {
  const { routes, index } = navigation.getState();
  return (
    IN_BROWSER && routes[index].key !== route.key && { visibility: "hidden" }
  );
};
