import { useState } from "react";
import { Pressable, ScrollView, StyleSheet, View } from "react-native";
import { allergyLabels } from "@bedside/rules/allergyLabels";
import {
  TARGET,
  colors,
  column,
  pressedStyle,
  space,
  tones,
} from "../../constant/theme";
import AppText, { PinnedText } from "./AppText";
import Badge from "./Badge";
import Icon from "./Icon";
import PatientDetails from "./PatientDetails";
import ResusBadge from "./ResusBadge";
import Row from "./Row";
import Sheet from "./Sheet";

const ALLERGY_LOOKS = {
  allergy: { tone: "danger", icon: "warning" },
  unchecked: { tone: "danger", icon: "warning" },
  none: { tone: "neutral" },
  unrecorded: { tone: "warning", icon: "help-circle" },
};

const PatientFacts = ({ patient }) => (
  <>
    <Row spread wrap>
      <AppText variant="heading" style={styles.shrink}>
        {patient.name}
      </AppText>
      <AppText variant="secondary">Bed {patient.bed}</AppText>
    </Row>
    <PatientDetails patient={patient} withMrn />
    <Row wrap gap={6}>
      {patient.status === "discharged" && (
        <Badge text="Discharged" tone="danger" icon="exit" />
      )}
      {allergyLabels(patient.allergies).map(({ text, kind }, index) => (
        <Badge key={index} text={text} {...ALLERGY_LOOKS[kind]} />
      ))}
      <ResusBadge status={patient.resusStatus} />
    </Row>
  </>
);

/** Stands in for every warning that may be below the banner's fold. */
const FoldedWarnings = ({ patient, onPress }) => {
  const labels = allergyLabels(patient.allergies);
  const { text, kind } = labels[0];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      style={({ pressed }) => [styles.folded, pressed && pressedStyle]}
    >
      <Row wrap gap={6} style={styles.warnings}>
        {patient.status === "discharged" && (
          <Badge text="Discharged" tone="danger" icon="exit" />
        )}
        <Badge
          text={
            ["none", "unrecorded"].includes(kind)
              ? text
              : `${labels.length} ${labels.length === 1 ? "allergy" : "allergies"}`
          }
          {...ALLERGY_LOOKS[kind]}
        />
        <ResusBadge status={patient.resusStatus} />
      </Row>
      <AppText variant="label" color={tones.info.ink}>
        All
      </AppText>
      <Icon name="chevron-down" color={tones.info.ink} />
    </Pressable>
  );
};

/** Past `maxHeight` it folds, and says so, so that it never pushes the task off the screen. */
const PatientBanner = ({ patient, maxHeight }) => {
  const [fullHeight, setFullHeight] = useState(0);
  const [open, setOpen] = useState(false);
  return (
    <View style={[styles.banner, { maxHeight }]}>
      <PinnedText>
        <ScrollView
          tabIndex={0}
          style={styles.facts}
          contentContainerStyle={styles.content}
          onContentSizeChange={(_, height) => setFullHeight(height)}
        >
          <PatientFacts patient={patient} />
        </ScrollView>
        {fullHeight >= maxHeight && (
          <FoldedWarnings patient={patient} onPress={() => setOpen(true)} />
        )}
      </PinnedText>
      {open && (
        <Sheet title="Patient details" onClose={() => setOpen(false)}>
          <PatientFacts patient={patient} />
        </Sheet>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {
    backgroundColor: colors.surface,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
  },
  facts: { flexGrow: 0 },
  content: {
    ...column,
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.m,
  },
  folded: {
    ...column,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: space.xs,
    paddingHorizontal: space.l,
    paddingVertical: space.xs,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
  },
  warnings: { flex: 1 },
  shrink: { flexShrink: 1 },
});

export default PatientBanner;
