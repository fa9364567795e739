import { useIsFocused } from "@react-navigation/native";
import {
  KeyboardAvoidingView,
  Modal,
  ScrollView,
  StyleSheet,
  View,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, radius, space } from "../../constant/theme";
import { useSession } from "../../services/session";
import AlertBanner from "../alerts/AlertBanner";
import AppText, { PinnedText } from "./AppText";
import IconButton from "./IconButton";
import Row from "./Row";

/** A panel over the screen, open while it is mounted. Only its button closes it. */
const Sheet = ({ title, onClose, footer, children }) => {
  const { top, bottom } = useSafeAreaInsets();
  // A native modal would float above the lock screen, and above any later screen.
  const unlocked = useSession((session) => Boolean(session.token));
  const inFront = useIsFocused();
  return (
    <Modal
      transparent
      visible={unlocked && inFront}
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + space.xl }]}
      >
        <View style={[styles.panel, { paddingBottom: bottom + space.l }]}>
          <AlertBanner />
          <Row style={styles.heading}>
            <PinnedText>
              <AppText role="heading" variant="title" style={styles.title}>
                {title}
              </AppText>
            </PinnedText>
            <IconButton
              icon="close"
              label="Close"
              color={colors.ink}
              onPress={onClose}
            />
          </Row>
          <ScrollView
            tabIndex={0}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            <PinnedText pinned={false}>{children}</PinnedText>
          </ScrollView>
          {footer && (
            <View style={styles.content}>
              <PinnedText>{footer}</PinnedText>
            </View>
          )}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  scrim: { flex: 1, justifyContent: "flex-end", backgroundColor: colors.scrim },
  panel: {
    ...column,
    flexShrink: 1,
    overflow: "hidden",
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
    backgroundColor: colors.surface,
  },
  heading: {
    paddingLeft: space.l,
    paddingRight: space.xs,
    paddingTop: space.s,
  },
  title: { flex: 1 },
  content: {
    gap: space.m,
    paddingHorizontal: space.l,
    paddingVertical: space.s,
  },
});

export default Sheet;
