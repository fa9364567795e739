import {
  StackActions,
  createNavigationContainerRef,
} from "@react-navigation/native";
import { TAB_ICONS } from "./tabs";

export const navigationRef = createNavigationContainerRef();

/** Opens any screen or tab from anywhere. A screen goes on top, so work beneath it is kept. */
export const openScreen = (name, params) => {
  if (name in TAB_ICONS) {
    navigationRef.navigate("Tabs", { screen: name, params }, { pop: true });
  } else {
    navigationRef.dispatch(StackActions.push(name, params));
  }
};
