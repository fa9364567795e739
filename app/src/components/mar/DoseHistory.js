import { StyleSheet, View } from "react-native";
import { amountText } from "@bedside/rules/amounts";
import { dateText } from "@bedside/rules/time";
import useWardClock from "../../hooks/useWardClock";
import AppText from "../common/AppText";
import Section from "../common/Section";
import { STATUS_LOOKS } from "./doseWords";

const OTHER_KINDS = { inError: "Entered in error", effect: "Effect" };

const packLines = (packs) => [
  `${packs.length} ${packs.length === 1 ? "pack" : "packs"} scanned`,
  ...new Set(
    packs.map(({ lot, expiry }) =>
      [lot && `Lot ${lot}`, expiry && `Expires ${dateText(expiry)}`]
        .filter(Boolean)
        .join(" · "),
    ),
  ),
];

const detailLines = (record, order) =>
  [
    record.givenAmount &&
      [amountText(record.givenAmount, order.doseUnit), record.site]
        .filter(Boolean)
        .join(" · "),
    record.cosignedByName && `Co-signed by ${record.cosignedByName}`,
    record.scanOverride && "Time window overridden",
    ...(record.cautions ?? []).map(({ message }) => `Accepted: ${message}`),
    ...(record.typedCodes ?? []).map(({ reason }) => `Code typed: ${reason}`),
    ...(record.packs ? packLines(record.packs) : []),
    record.reason && `Reason: ${record.reason}`,
    record.note && `Note: ${record.note}`,
  ].filter(Boolean);

/** Everything recorded about a dose, oldest first. A corrected entry stays, struck through. */
const DoseHistory = ({ order, history }) => {
  const { timeText } = useWardClock();
  const struckIds = history.map(({ correctsId }) => correctsId);
  return (
    <Section title="History">
      {history.map((record) => {
        const isStruck = struckIds.includes(record.id);
        const heading = [
          OTHER_KINDS[record.kind] ?? STATUS_LOOKS[record.kind].word,
          timeText(record.recordedAt),
          record.recordedByName,
          isStruck && "corrected",
        ];
        return (
          <View key={record.id}>
            <AppText variant="label" style={isStruck && styles.struck}>
              {heading.filter(Boolean).join(" · ")}
            </AppText>
            <AppText variant="secondary" style={isStruck && styles.struck}>
              {detailLines(record, order).join("\n")}
            </AppText>
          </View>
        );
      })}
    </Section>
  );
};

const styles = StyleSheet.create({
  struck: { textDecorationLine: "line-through" },
});

export default DoseHistory;
