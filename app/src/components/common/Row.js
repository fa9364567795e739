import { StyleSheet, View } from "react-native";
import { space } from "../../constant/theme";

/** Children side by side. `spread` pushes them apart; `wrap` lets them run onto more lines. */
const Row = ({ children, spread, wrap, gap = space.s, style }) => (
  <View
    style={[
      styles.row,
      { columnGap: gap },
      spread && styles.spread,
      wrap && styles.wrap,
      style,
    ]}
  >
    {children}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap", rowGap: 6 },
});

export default Row;
