import { StyleSheet } from "react-native";
import { colors } from "../../constant/theme";
import AppText from "../common/AppText";
import Row from "../common/Row";

/** The first line of a patient's card in a list. */
const NameAndBed = ({ patient }) => (
  <Row spread wrap>
    <AppText variant="heading" style={styles.name}>
      {patient.name}
    </AppText>
    <AppText variant="heading" color={colors.action} style={styles.bed}>
      {patient.bed}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  name: { flexShrink: 1 },
  bed: { flexShrink: 1 },
});

export default NameAndBed;
