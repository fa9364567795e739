import { useNavigation } from "@react-navigation/native";
import { StyleSheet } from "react-native";
import { colors, space } from "../../constant/theme";
import AppText from "../common/AppText";
import Card from "../common/Card";
import Icon from "../common/Icon";
import LinkCard from "../common/LinkCard";
import Row from "../common/Row";

const LINKS = {
  Interventions: "clipboard-outline",
  Assessments: "body-outline",
  Images: "images-outline",
  Specimens: "flask-outline",
};

const ChartLinks = ({ patientId }) => {
  const navigation = useNavigation();
  const opener = (screen) => () => navigation.push(screen, { patientId });
  return (
    <>
      <LinkCard
        icon="medkit-outline"
        title="Medications"
        onPress={opener("Mar")}
      />
      <Row wrap gap={space.m} style={styles.grid}>
        {Object.entries(LINKS).map(([screen, icon]) => (
          <Card
            key={screen}
            onPress={opener(screen)}
            label={screen}
            style={styles.link}
          >
            <Row wrap>
              <Icon name={icon} size={24} color={colors.action} />
              <AppText variant="strong">{screen}</AppText>
            </Row>
          </Card>
        ))}
      </Row>
    </>
  );
};

const styles = StyleSheet.create({
  grid: { rowGap: space.m, alignItems: "stretch" },
  // Two to a row, unless large text needs the whole row.
  link: {
    minWidth: "47.5%",
    maxWidth: "100%",
    flexGrow: 1,
    paddingRight: space.s,
  },
});

export default ChartLinks;
