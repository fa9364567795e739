import { StyleSheet, View } from "react-native";
import AppText from "../common/AppText";
import Card from "../common/Card";
import PatientDetails from "../common/PatientDetails";
import Row from "../common/Row";

const BatchPatient = ({ patient, tone, action, children }) => (
  <Card tone={tone}>
    <Row>
      <View style={styles.who}>
        <AppText variant="heading">
          {patient.name} · {patient.bed}
        </AppText>
        <PatientDetails patient={patient} />
      </View>
      {action}
    </Row>
    {children}
  </Card>
);

const styles = StyleSheet.create({ who: { flex: 1 } });

export default BatchPatient;
