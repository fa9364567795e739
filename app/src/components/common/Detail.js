import { View } from "react-native";
import AppText from "./AppText";

/** A small label over its value. */
const Detail = ({ label, value, tone }) => (
  <View>
    <AppText variant="secondary">{label}</AppText>
    <AppText variant="strong" tone={tone}>
      {value}
    </AppText>
  </View>
);

export default Detail;
