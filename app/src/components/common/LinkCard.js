import { StyleSheet, View } from "react-native";
import { colors, space } from "../../constant/theme";
import AppText from "./AppText";
import Card from "./Card";
import Icon from "./Icon";
import Row from "./Row";

/** A card that leads somewhere. */
const LinkCard = ({ icon, title, detail, tone, onPress, children }) => (
  <Card onPress={onPress} tone={tone}>
    <Row gap={space.m}>
      {icon && <Icon name={icon} size={24} color={colors.action} />}
      <View style={styles.words}>
        <AppText variant="strong">{title}</AppText>
        {detail ? <AppText variant="secondary">{detail}</AppText> : null}
        {children}
      </View>
      <Icon name="chevron-forward" color={colors.inkMuted} />
    </Row>
  </Card>
);

const styles = StyleSheet.create({ words: { flex: 1, gap: 2 } });

export default LinkCard;
