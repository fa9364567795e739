import { ActivityIndicator, StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import useAnnouncement from "../../hooks/useAnnouncement";
import AppText from "./AppText";
import Button from "./Button";
import EmptyState from "./EmptyState";

/** A read's data, unless the server has since said that the caller may not have it. */
export const usableData = (query) =>
  [403, 404].includes(query?.error?.status) ? undefined : query?.data;

/** Draws `children(data)`, or else that it is loading or has failed: never an empty list. */
const QueryState = ({ query, children }) => {
  const data = usableData(query);
  const problem = data === undefined && query.error?.message;
  useAnnouncement(problem);
  if (data !== undefined) {
    return typeof children === "function" ? children(data) : children;
  }
  if (problem) {
    return (
      <View role="alert">
        <EmptyState icon="alert-circle-outline" text={problem}>
          <Button
            title="Retry"
            variant="outline"
            onPress={() => query.refetch()}
          />
        </EmptyState>
      </View>
    );
  }
  return (
    <View style={styles.loading}>
      <ActivityIndicator
        size="large"
        color={colors.action}
        aria-label="Loading"
      />
      <AppText variant="secondary">Loading…</AppText>
    </View>
  );
};

const styles = StyleSheet.create({
  loading: { alignItems: "center", gap: space.m, paddingVertical: 48 },
});

export default QueryState;
