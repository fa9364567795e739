import { useEffect, useState } from "react";
import {
  useNavigation,
  usePreventRemove,
  useRoute,
} from "@react-navigation/native";
import { Platform } from "react-native";
import AppText from "./AppText";
import Button from "./Button";
import Sheet from "./Sheet";

const holdPage = (unload) => unload.preventDefault();

/** While `when` holds, leaving the screen asks first. */
const DiscardGuard = ({ when }) => {
  const navigation = useNavigation();
  const route = useRoute();
  const [leaving, setLeaving] = useState(null);

  usePreventRemove(when, ({ data }) => {
    // The question can only be seen on the screen in front.
    if (!navigation.isFocused()) navigation.popTo(route.name, route.params);
    setLeaving(data.action);
  });

  useEffect(() => {
    if (!when || Platform.OS !== "web") return undefined;
    window.addEventListener("beforeunload", holdPage);
    return () => window.removeEventListener("beforeunload", holdPage);
  }, [when]);

  if (!leaving) return null;
  const stay = () => setLeaving(null);
  const discard = () => {
    stay();
    navigation.dispatch(leaving);
  };
  return (
    <Sheet
      title="Discard your changes?"
      onClose={stay}
      footer={
        <>
          <Button title="Keep editing" onPress={stay} />
          <Button title="Discard" variant="danger" onPress={discard} />
        </>
      }
    >
      <AppText>What you entered has not been saved.</AppText>
    </Sheet>
  );
};

export default DiscardGuard;
