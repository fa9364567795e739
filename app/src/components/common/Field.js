import { StyleSheet, View } from "react-native";
import { space } from "../../constant/theme";
import AppText from "./AppText";

/** Label above, hint or error below. */
const Field = ({ label, required, hint, error, style, children }) => (
  <View style={[styles.field, style]}>
    {label ? (
      <AppText variant="label">
        {label}
        {required && (
          <AppText variant="label" tone="danger">
            {" *"}
          </AppText>
        )}
      </AppText>
    ) : null}
    {children}
    {error ? (
      <AppText role="alert" variant="label" tone="danger">
        {error}
      </AppText>
    ) : null}
    {hint ? <AppText variant="secondary">{hint}</AppText> : null}
  </View>
);

const styles = StyleSheet.create({ field: { gap: space.xs } });

export default Field;
