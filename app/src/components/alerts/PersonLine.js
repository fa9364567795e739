import { StyleSheet } from "react-native";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Row from "../common/Row";

/** A name, and whether their phone is there. */
const PersonLine = ({ name, there, text }) => (
  <Row spread wrap>
    <AppText style={styles.name}>{name}</AppText>
    <Badge
      text={text ?? (there ? "Reachable" : "Not reachable")}
      tone={there ? "success" : "neutral"}
      icon={there ? "checkmark" : "close"}
    />
  </Row>
);

const styles = StyleSheet.create({ name: { flexShrink: 1 } });

export default PersonLine;
