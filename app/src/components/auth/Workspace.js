import { useEffect, useState } from "react";
import { useQuery } from "@tanstack/react-query";
import { AppState, Keyboard, Platform, StyleSheet, View } from "react-native";
import { colors } from "../../constant/theme";
import useFetchAhead from "../../hooks/useFetchAhead";
import { meQuery } from "../../services/authService";
import { noteActivity } from "../../services/idleLock";
import { useSession } from "../../services/session";

/** A phone that wakes shows its last frame before the idle lock has had its say. */
const useAway = () => {
  const [away, setAway] = useState(false);
  useEffect(() => {
    if (Platform.OS === "web") return;
    const watch = AppState.addEventListener("change", (state) =>
      setAway(state === "background"),
    );
    return () => watch?.remove();
  }, []);
  return away;
};

/** One user's screens. The lock hides them without unmounting, so a half-filled form is kept. */
const Workspace = ({ locked, children }) => {
  const [opened, setOpened] = useState(!locked);
  if (!locked && !opened) setOpened(true);
  const away = useAway();
  useFetchAhead();

  const { data: me } = useQuery({ ...meQuery, enabled: !locked });
  useEffect(() => {
    useSession.setState((now) =>
      me && me.user.id === now.me?.user.id ? { me } : now,
    );
  }, [me]);
  useEffect(() => {
    if (locked) Keyboard.dismiss();
  }, [locked]);

  return (
    <View
      aria-hidden={locked}
      style={locked ? styles.hidden : styles.shown}
      onTouchStart={noteActivity}
      // Typing on a phone's keyboard is not a touch, but its events bubble here too.
      onChange={noteActivity}
    >
      {opened && children}
      {away && <View style={styles.cover} />}
    </View>
  );
};

const styles = StyleSheet.create({
  shown: { flex: 1 },
  hidden: { display: "none" },
  cover: { position: "absolute", inset: 0, backgroundColor: colors.action },
});

export default Workspace;
