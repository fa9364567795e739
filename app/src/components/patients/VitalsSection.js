import { useState } from "react";
import { useNavigation } from "@react-navigation/native";
import { Pressable, StyleSheet } from "react-native";
import { VITALS } from "@bedside/rules/forms/vital";
import { pressedStyle, space } from "../../constant/theme";
import useWardClock from "../../hooks/useWardClock";
import { withdrawVital } from "../../services/summaryService";
import AppText from "../common/AppText";
import Button from "../common/Button";
import Card from "../common/Card";
import Detail from "../common/Detail";
import ReasonSheet from "../common/ReasonSheet";
import Row from "../common/Row";
import Section from "../common/Section";

const readingText = ({ value, unit }) => `${value} ${unit}`;

const VitalsSection = ({ patient, canChart }) => {
  const navigation = useNavigation();
  const { timeText } = useWardClock();
  const [wrong, setWrong] = useState(null);
  const record = () => navigation.push("Vitals", { patientId: patient.id });
  return (
    <Section
      title="Vitals"
      action={
        canChart && (
          <Button title="Record vitals" variant="plain" onPress={record} />
        )
      }
    >
      <Card>
        {patient.vitals.length === 0 && (
          <AppText variant="secondary">None recorded.</AppText>
        )}
        <Row wrap style={styles.grid}>
          {patient.vitals.map((vital) => (
            <Pressable
              key={vital.id}
              role={canChart ? "button" : undefined}
              accessibilityHint={
                canChart ? "Marks it as entered in error" : undefined
              }
              onPress={canChart ? () => setWrong(vital) : undefined}
              style={({ pressed }) => [styles.vital, pressed && pressedStyle]}
            >
              <Detail
                label={VITALS[vital.type].label}
                value={readingText(vital)}
              />
              <AppText variant="secondary">
                {timeText(vital.recordedAt)}
              </AppText>
            </Pressable>
          ))}
        </Row>
      </Card>
      {wrong && (
        <ReasonSheet
          title="Entered in error?"
          action="Mark as entered in error"
          suggestions={["Wrong patient", "Mistyped"]}
          send={(reason) => withdrawVital(wrong.id, reason)}
          onClose={() => setWrong(null)}
        >
          <Detail label={VITALS[wrong.type].label} value={readingText(wrong)} />
        </ReasonSheet>
      )}
    </Section>
  );
};

const styles = StyleSheet.create({
  grid: { rowGap: space.m },
  vital: { flexBasis: "45%", flexGrow: 1 },
});

export default VitalsSection;
