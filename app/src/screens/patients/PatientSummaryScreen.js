import LinkCard from "../../components/common/LinkCard";
import Screen from "../../components/common/Screen";
import useRead from "../../hooks/useRead";
import { patientQuery } from "../../services/patientService";

const PatientSummaryScreen = ({ navigation, route }) => {
  const { patientId } = route.params;
  const query = useRead(patientQuery(patientId));
  return (
    <Screen title="Summary" patient={query.data} query={query}>
      <LinkCard
        icon="medkit-outline"
        title="Medications"
        onPress={() => navigation.navigate("Mar", { patientId })}
      />
      <LinkCard
        icon="flask-outline"
        title="Specimens"
        onPress={() => navigation.navigate("Specimens", { patientId })}
      />
    </Screen>
  );
};

export default PatientSummaryScreen;
