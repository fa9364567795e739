import { useNavigation } from "@react-navigation/native";
import { StyleSheet, View } from "react-native";
import { dateText } from "@bedside/rules/time";
import useWrite from "../../hooks/useWrite";
import { setProblemActive } from "../../services/summaryService";
import AppText from "../common/AppText";
import Badge from "../common/Badge";
import Button from "../common/Button";
import Card from "../common/Card";
import ErrorNotice from "../common/ErrorNotice";
import Row from "../common/Row";
import Section from "../common/Section";

const ProblemsSection = ({ patient, canChart }) => {
  const navigation = useNavigation();
  const toggle = useWrite(({ id, active }) => setProblemActive(id, !active));
  const add = () => navigation.push("Problem", { patientId: patient.id });
  return (
    <Section
      title="Problems"
      action={
        canChart && <Button title="Add problem" variant="plain" onPress={add} />
      }
    >
      <ErrorNotice error={toggle.error} />
      <Card>
        {patient.problems.length === 0 && (
          <AppText variant="secondary">None recorded.</AppText>
        )}
        {patient.problems.map((problem) => {
          const action = problem.active ? "Resolve" : "Reopen";
          return (
            <Row key={problem.id}>
              <View style={styles.words}>
                <AppText variant={problem.active ? "strong" : "body"}>
                  {problem.text}
                </AppText>
                {problem.onset && (
                  <AppText variant="secondary">
                    Since {dateText(problem.onset)}
                  </AppText>
                )}
              </View>
              {!problem.active && <Badge text="Resolved" icon="checkmark" />}
              {canChart && (
                <Button
                  title={action}
                  label={`${action}: ${problem.text}`}
                  variant="plain"
                  onPress={() => toggle.run(problem)}
                />
              )}
            </Row>
          );
        })}
      </Card>
    </Section>
  );
};

const styles = StyleSheet.create({ words: { flex: 1 } });

export default ProblemsSection;
