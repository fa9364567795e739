import ResultList from "../../components/alerts/ResultList";
import AppText from "../../components/common/AppText";
import Card from "../../components/common/Card";
import { usableData } from "../../components/common/QueryState";
import Screen from "../../components/common/Screen";
import Section from "../../components/common/Section";
import HeldMessagesNotice from "../../components/feed/HeldMessagesNotice";
import ChartLinks from "../../components/patients/ChartLinks";
import OrderCard from "../../components/patients/OrderCard";
import ProblemsSection from "../../components/patients/ProblemsSection";
import VitalsSection from "../../components/patients/VitalsSection";
import useMe from "../../hooks/useMe";
import useRead from "../../hooks/useRead";
import { patientQuery } from "../../services/patientService";

const PatientSummaryScreen = ({ navigation, route }) => {
  const { patientId } = route.params;
  const query = useRead(patientQuery(patientId));
  const canChart = useMe().user.role === "clinician";
  return (
    <Screen title="Summary" patient={usableData(query)} query={query}>
      {(patient) => (
        <>
          <HeldMessagesNotice patientId={patientId} />
          <ChartLinks patientId={patientId} />
          <VitalsSection {...{ patient, canChart }} />
          <Section title="Recent results">
            <ResultList results={patient.results} />
          </Section>
          <Section title="Active orders">
            {patient.orders.map((order) => (
              <OrderCard
                key={order.id}
                {...{ order, canChart }}
                onOpenMar={() => navigation.push("Mar", { patientId })}
              />
            ))}
            {patient.orders.length === 0 && (
              <Card>
                <AppText variant="secondary">No active orders.</AppText>
              </Card>
            )}
          </Section>
          <ProblemsSection {...{ patient, canChart }} />
        </>
      )}
    </Screen>
  );
};

export default PatientSummaryScreen;
