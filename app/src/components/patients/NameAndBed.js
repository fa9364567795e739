import { StyleSheet } from "react-native";
import { colors } from "../../constant/theme";
import AppText from "../common/AppText";
import Row from "../common/Row";

/** The first line of a patient's card in a list. */
const NameAndBed = ({ patient }) => (
  <Row spread>
    <AppText variant="heading" style={styles.name}>
      {patient.name}
    </AppText>
    <AppText variant="heading" color={colors.action} style={styles.bed}>
      {patient.bed}
    </AppText>
  </Row>
);

const styles = StyleSheet.create({
  name: { flex: 1 },
  bed: { maxWidth: "40%", textAlign: "right" },
});

export default NameAndBed;
