import { useEffect } from "react";
import { useIsFocused, useNavigation } from "@react-navigation/native";

/** Goes back once `done`, a render after the save, by when a DiscardGuard has stood down. */
const useLeaveWhen = (done) => {
  const navigation = useNavigation();
  const inFront = useIsFocused();
  useEffect(() => {
    if (done && inFront) navigation.goBack();
  }, [done, inFront, navigation]);
};

export default useLeaveWhen;
