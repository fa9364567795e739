import { StyleSheet } from "react-native";
import useWardClock from "../../hooks/useWardClock";
import { valueText } from "../../utils/valueText";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Row from "../common/Row";

/** One row of a table, as a card that fits a phone: the first column is its title. */
const ReportRow = ({ columns, row }) => {
  const { timeText } = useWardClock();
  const [[titleKey], ...figures] = Object.entries(columns);
  return (
    <Card>
      <AppText variant="heading">{valueText(row[titleKey], timeText)}</AppText>
      {figures.map(([key, heading]) => (
        <Row key={key} spread wrap>
          <AppText variant="secondary" style={styles.cell}>
            {heading}
          </AppText>
          <AppText variant="strong" style={styles.cell}>
            {valueText(row[key], timeText)}
          </AppText>
        </Row>
      ))}
    </Card>
  );
};

const styles = StyleSheet.create({ cell: { flexShrink: 1 } });

export default ReportRow;
