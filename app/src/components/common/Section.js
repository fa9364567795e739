import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import AppText from "./AppText";
import Row from "./Row";

const Section = ({ title, action, children }) => (
  <View style={styles.section}>
    <Row spread wrap>
      <AppText
        role="heading"
        aria-level={2}
        variant="strong"
        color={colors.inkMuted}
      >
        {title}
      </AppText>
      {action}
    </Row>
    {children}
  </View>
);

const styles = StyleSheet.create({ section: { gap: space.s } });

export default Section;
