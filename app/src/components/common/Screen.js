import { useContext } from "react";
import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useNavigation } from "@react-navigation/native";
import {
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  View,
  useWindowDimensions,
} from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { colors, column, space } from "../../constant/theme";
import AlertBanner from "../alerts/AlertBanner";
import UnsentBanner from "../drafts/UnsentBanner";
import { PinnedText } from "./AppText";
import CacheBanner from "./CacheBanner";
import PatientBanner from "./PatientBanner";
import QueryState, { usableData } from "./QueryState";
import ScreenHeader from "./ScreenHeader";

const BANNER_SHARE_OF_HEIGHT = 0.3;

/**
 * The frame of every screen, top to bottom: header, alert banner, `patient` banner, cache
 * banner, `top` (filters or a scanner, edge to edge), content, and the `footer` that pins the main action.
 * With a `query`, `children` and `footer` may be functions of its data, and wait for it.
 * `scroll={false}` is for content that scrolls itself, such as an ItemList.
 */
const Screen = ({
  title,
  action,
  progress,
  onBack,
  patient,
  query,
  top,
  footer,
  scroll = true,
  children,
}) => {
  const navigation = useNavigation();
  const inTab = useContext(BottomTabBarHeightContext) !== undefined;
  const { bottom } = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  const data = usableData(query);
  const ready = !query || data !== undefined;
  const actions =
    ready && (typeof footer === "function" ? footer(data) : footer);
  const content = query ? (
    <QueryState query={query}>{children}</QueryState>
  ) : (
    children
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      <ScreenHeader
        {...{ title, action, progress }}
        onBack={onBack ?? (inTab ? undefined : navigation.goBack)}
      />
      <AlertBanner />
      <PinnedText>
        <UnsentBanner />
      </PinnedText>
      {patient && (
        <PatientBanner
          patient={patient}
          maxHeight={height * BANNER_SHARE_OF_HEIGHT}
        />
      )}
      <PinnedText>{query && <CacheBanner query={query} />}</PinnedText>
      {scroll ? (
        <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled">
          {top}
          <View style={styles.content}>{content}</View>
        </ScrollView>
      ) : (
        <>
          <PinnedText>{top}</PinnedText>
          <View style={styles.fill}>{content}</View>
        </>
      )}
      {actions ? (
        <View style={styles.footer}>
          <View style={styles.actions}>
            <PinnedText>{actions}</PinnedText>
          </View>
        </View>
      ) : null}
      {!inTab && (
        <View style={[{ height: bottom }, actions && styles.underFooter]} />
      )}
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  content: { ...column, gap: space.m, padding: space.l },
  fill: { ...column, flex: 1 },
  footer: {
    backgroundColor: colors.surface,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  actions: {
    ...column,
    gap: space.s,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  underFooter: { backgroundColor: colors.surface },
});

export default Screen;
