import { StyleSheet } from "react-native";
import { space, tones } from "../../constant/theme";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import Row from "../common/Row";

const IconLine = ({ icon, tone, text }) => (
  <Row gap={space.m} style={styles.line}>
    <Icon name={icon} color={tones[tone].ink} />
    <AppText style={styles.text}>{text}</AppText>
  </Row>
);

const styles = StyleSheet.create({
  line: { alignItems: "flex-start", paddingVertical: 2 },
  text: { flex: 1 },
});

export default IconLine;
